export const search = { refusals: {}, problems: {} };

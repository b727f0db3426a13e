export const account = { refusals: {}, problems: {} };

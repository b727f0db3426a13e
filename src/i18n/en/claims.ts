export const claims = { refusals: {}, problems: {} };

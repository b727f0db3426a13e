export const support = { refusals: {}, problems: {} };

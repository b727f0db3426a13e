export const messages = { refusals: {}, problems: {} };

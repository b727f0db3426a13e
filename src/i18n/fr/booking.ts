export const booking = { refusals: {}, problems: {} };

export const trips = { refusals: {}, problems: {} };

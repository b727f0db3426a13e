export const hosting = { refusals: {}, problems: {} };

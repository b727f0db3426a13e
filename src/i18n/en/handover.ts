export const handover = { refusals: {}, problems: {} };

/** Keeps a line from breaking inside the text. */
export const unbroken = (text: string) => text.replace(/ /g, '\u00a0');

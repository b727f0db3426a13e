/** The same keys as the English strings, so that none can be left out. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};

export type SearchCalls = {};

export type SearchRefusal = never;

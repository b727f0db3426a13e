export type AccountCalls = {};

export type AccountRefusal = never;

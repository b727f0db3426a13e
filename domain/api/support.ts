export type SupportCalls = {};

export type SupportRefusal = never;

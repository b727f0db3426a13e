export type HostingCalls = {};

export type HostingRefusal = never;

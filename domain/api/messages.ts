export type MessagesCalls = {};

export type MessagesRefusal = never;

export type BookingCalls = {};

export type BookingRefusal = never;

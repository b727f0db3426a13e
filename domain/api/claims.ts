export type ClaimsCalls = {};

export type ClaimsRefusal = never;

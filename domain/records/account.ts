/** Collections that only sign-in and account deletion use. */
export type AccountRecords = {};

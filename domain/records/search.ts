/** What the server derives for search. */
export type SearchRecords = {};

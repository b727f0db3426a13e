/** The active cars of one type, or of all, in each cell of one region. */
export type CarCounts = { id: string; cells: Record<string, number> };

/** What the server derives for search. */
export type SearchRecords = { carCounts: CarCounts };

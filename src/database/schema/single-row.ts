/** The primary key of a table that holds one row. */
export const SINGLE_ROW_ID = 1;

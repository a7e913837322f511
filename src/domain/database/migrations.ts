/**
 * The statements at index `n` take the schema from version `n` to `n + 1`. A released migration
 * never changes: append a new one. docs/stored-data.md describes the tables.
 */
export const MIGRATIONS: string[][] = [];

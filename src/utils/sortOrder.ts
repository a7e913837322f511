export interface SortOrder<Key> {
  key: Key;
  direction: 'ascending' | 'descending';
}

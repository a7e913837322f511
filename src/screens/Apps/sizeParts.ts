export const SIZE_PARTS = [
  { field: 'appBytes', label: 'App', accent: 'blue' },
  { field: 'dataBytes', label: 'Data', accent: 'green' },
  { field: 'cacheBytes', label: 'Cache', accent: 'orange' },
] as const;

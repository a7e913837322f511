import { msg } from '@lingui/core/macro';
export const SIZE_PARTS = [
  { field: 'appBytes', label: msg`App`, accent: 'blue' },
  { field: 'dataBytes', label: msg`Data`, accent: 'green' },
  { field: 'cacheBytes', label: msg`Cache`, accent: 'orange' },
] as const;

import { createRequiredContext } from './createRequiredContext';
import type { IndexStores } from '../domain/storage/storageIndexStore';

export const [IndexStoresProvider, useIndexStores] =
  createRequiredContext<IndexStores>('IndexStoresProvider');

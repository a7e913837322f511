import { createRequiredContext } from './createRequiredContext';
import type { Database } from '../domain/database/database';

export const [DatabaseProvider, useDatabase] = createRequiredContext<Database>('DatabaseProvider');

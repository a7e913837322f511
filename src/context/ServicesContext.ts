import { createRequiredContext } from './createRequiredContext';
import type { Services } from '../ports/services';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('ServicesProvider');

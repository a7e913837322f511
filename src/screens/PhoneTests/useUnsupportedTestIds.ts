import { useCallback } from 'react';

import { TEST_DEFINITIONS } from './testDefinitions';
import { useServices } from '../../context/ServicesContext';
import { TEST_IDS, type TestId } from '../../domain/phoneTests/testCatalog';
import { useAsyncResult } from '../../hooks/useAsyncResult';

/** Is undefined while loading. If the feature list is unreadable, every test is offered. */
export function useUnsupportedTestIds(): TestId[] | undefined {
  const { hardware } = useServices();
  const loadTestIds = useCallback(async () => {
    const missingFeatures = await hardware.listMissingFeatures();
    return TEST_IDS.filter((testId) =>
      missingFeatures.some((feature) => feature === TEST_DEFINITIONS[testId].feature),
    );
  }, [hardware]);
  const { status, value } = useAsyncResult('listMissingFeatures', loadTestIds);
  return status === 'failed' ? [] : value;
}

import { t } from '@lingui/core/macro';
import { useEffect } from 'react';

import { AccessNeeded } from '../../components/storage/AccessNeeded';
import type { ScreenProps } from '../../routes';
import { useAppSelector } from '../../store/hooks';

/** The gate for a single action. It returns to the previous screen once access is granted. */
export function AllFilesAccessScreen({ navigation }: ScreenProps<'AllFilesAccess'>) {
  const isGranted = useAppSelector((state) => state.storageStatus.access === 'all');

  useEffect(() => {
    if (isGranted) {
      navigation.goBack();
    }
  }, [isGranted, navigation]);

  return (
    <AccessNeeded
      title={t`All-files access`}
      requiredAccess="all"
      explanation={t`Sparebyte needs all-files access to rename, copy or move items, and to create or delete folders.`}
    />
  );
}

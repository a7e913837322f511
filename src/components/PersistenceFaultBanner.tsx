import { Banner } from './Banner';
import { describeNotice } from '../i18n/describeNotice';
import { useAppSelector } from '../store/hooks';
import type { CollectionName } from '../store/persistence/storedFormats';

/** Renders nothing unless the collection has a fault. */
export function PersistenceFaultBanner({ collectionName }: { collectionName: CollectionName }) {
  const fault = useAppSelector((state) => state.persistenceFaults[collectionName]);
  if (fault === null) {
    return null;
  }
  return (
    <Banner
      icon="alert-outline"
      accent="orange"
      message={describeNotice({ code: 'persistenceFault', collectionName, fault })}
    />
  );
}

import { t } from '@lingui/core/macro';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requestStorageAccess } from '../../store/storageStatusSlice';
import { Banner } from '../Banner';

/** Renders nothing unless the app has media access only. */
export function MediaOnlyBanner() {
  const dispatch = useAppDispatch();
  const access = useAppSelector((state) => state.storageStatus.access);
  if (access !== 'media') {
    return null;
  }
  return (
    <Banner
      icon="image-lock-outline"
      title={t`Media only`}
      message={t`Sparebyte sees only the photos, videos and audio you allowed.`}
      action={{ label: t`Grant`, onPress: () => dispatch(requestStorageAccess('all')) }}
    />
  );
}

import { t } from '@lingui/core/macro';

import { Banner } from '../../components/Banner';
import { useCacheClear } from '../../hooks/useCacheClear';

export function AppCacheBanner() {
  const requestCacheClear = useCacheClear();
  return (
    <Banner
      message={t`Apps also keep caches that only Android can clear.`}
      action={{ label: t`Clear app caches`, onPress: requestCacheClear }}
    />
  );
}

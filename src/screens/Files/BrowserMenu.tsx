import { t } from '@lingui/core/macro';

import type { BrowserView } from './listing/browserView';
import { OptionsMenu } from '../../components/OptionsMenu';

interface Props {
  view: BrowserView;
  onViewChange: (view: BrowserView) => void;
  onRescan: () => void;
}

export function BrowserMenu({ view, onViewChange, onRescan }: Props) {
  const { showsHidden } = view;
  return (
    <OptionsMenu
      icon="dots-vertical"
      label={t`More options`}
      options={[
        {
          label: showsHidden ? t`Hide hidden files` : t`Show hidden files`,
          icon: showsHidden ? 'eye-off-outline' : 'eye-outline',
          onPress: () => onViewChange({ ...view, showsHidden: !showsHidden }),
        },
        { label: t`Rescan`, icon: 'refresh', onPress: onRescan },
      ]}
    />
  );
}

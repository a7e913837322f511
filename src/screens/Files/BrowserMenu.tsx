import { t } from '@lingui/core/macro';

import { type BrowserView, isFilteredView } from './listing/browserView';
import type { MenuOption } from '../../components/AnchoredMenu';
import { OptionsMenu } from '../../components/OptionsMenu';

interface Props {
  view: BrowserView;
  onViewChange: (view: BrowserView) => void;
  onRescan: () => void;
  onNewDirectory: (parentPath: string) => void;
  onSwipeReview?: () => void;
}

export function BrowserMenu({
  view,
  onViewChange,
  onRescan,
  onNewDirectory,
  onSwipeReview,
}: Props) {
  const { showsHidden } = view;
  const options: MenuOption[] = [
    {
      label: showsHidden ? t`Hide hidden files` : t`Show hidden files`,
      icon: showsHidden ? 'eye-off-outline' : 'eye-outline',
      onPress: () => onViewChange({ ...view, showsHidden: !showsHidden }),
    },
    { label: t`Rescan`, icon: 'refresh', onPress: onRescan },
  ];
  if (!isFilteredView(view)) {
    options.unshift({
      label: t`New folder`,
      icon: 'folder-plus-outline',
      onPress: () => onNewDirectory(view.directoryPath),
    });
  }
  if (onSwipeReview) {
    options.unshift({ label: t`Swipe review`, icon: 'cards-outline', onPress: onSwipeReview });
  }
  return <OptionsMenu icon="dots-vertical" label={t`More options`} options={options} />;
}

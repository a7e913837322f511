import { t } from '@lingui/core/macro';

import { IconButton } from '../../IconButton';

/** Switches a `FileList` between its rows and its grid. */
export function LayoutButton({ isGrid, onPress }: { isGrid: boolean; onPress: () => void }) {
  return (
    <IconButton
      icon={isGrid ? 'format-list-bulleted' : 'view-grid-outline'}
      label={isGrid ? t`Show as list` : t`Show as grid`}
      onPress={onPress}
    />
  );
}

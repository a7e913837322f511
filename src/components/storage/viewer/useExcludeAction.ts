import { t } from '@lingui/core/macro';

import type { ViewerAction } from './ViewerBars';
import { useAppDispatch } from '../../../store/hooks';
import { excludePath } from '../../../store/settingsSlice';
import type { DisplayEntry } from '../displayEntry';

/** Returns a function that creates the viewer's "Never show this" action for a file. */
export function useExcludeAction() {
  const dispatch = useAppDispatch();
  return (file: DisplayEntry, onExcluded?: () => void): ViewerAction => ({
    icon: 'eye-off-outline',
    label: t`Never show this`,
    onPress() {
      dispatch(excludePath(file.path));
      onExcluded?.();
    },
  });
}

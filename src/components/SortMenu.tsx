import { t } from '@lingui/core/macro';

import type { IconName } from './Icon';
import { OptionsMenu } from './OptionsMenu';
import type { SortOrder } from '../utils/sortOrder';

/** `direction` is the one that the key starts with. */
export interface SortOption<Key> extends SortOrder<Key> {
  label: string;
}

interface Props<Key> {
  options: readonly SortOption<Key>[];
  order: SortOrder<Key>;
  onChange: (order: SortOrder<Key>) => void;
}

/** Choosing the current key again reverses the direction. */
export function SortMenu<Key>({ options, order, onChange }: Props<Key>) {
  const isAscending = order.direction === 'ascending';
  const currentIcon: IconName = isAscending ? 'arrow-up' : 'arrow-down';
  const reversedDirection = isAscending ? 'descending' : 'ascending';
  const currentLabel = options.find(({ key }) => key === order.key)?.label ?? '';

  return (
    <OptionsMenu
      icon="sort"
      label={
        isAscending ? t`Sort: ${currentLabel}, ascending` : t`Sort: ${currentLabel}, descending`
      }
      options={options.map(({ key, label, direction }) => ({
        label,
        icon: key === order.key ? currentIcon : 'blank',
        onPress: () =>
          onChange({ key, direction: key === order.key ? reversedDirection : direction }),
      }))}
    />
  );
}

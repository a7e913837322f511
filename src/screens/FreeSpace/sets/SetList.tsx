import type { ReactElement } from 'react';

import { SetCard, type SetControls } from './SetCard';
import { VirtualList } from '../../../components/VirtualList';
import type { SuggestedFile } from '../../../domain/suggestions/suggestion';

interface Props extends SetControls {
  /** Each has its kept copy first. */
  sets: SuggestedFile[][];
  ListHeaderComponent: ReactElement;
  ListEmptyComponent: ReactElement;
}

export function SetList({ sets, ListHeaderComponent, ListEmptyComponent, ...controls }: Props) {
  return (
    <VirtualList
      data={sets}
      renderItem={({ item }) => <SetCard files={item} {...controls} />}
      ListHeaderComponent={ListHeaderComponent}
      ListEmptyComponent={ListEmptyComponent}
    />
  );
}

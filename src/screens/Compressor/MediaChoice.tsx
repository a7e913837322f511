import { StackActions, useNavigation } from '@react-navigation/native';

import type { SelectionError } from './useCompressor';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { MediaOnlyBanner } from '../../components/storage/MediaOnlyBanner';
import { MAX_COMPRESSION_ITEM_COUNT } from '../../domain/media/presets';
import { useAppDispatch } from '../../store/hooks';
import { showMessage } from '../../store/messageSlice';

const ERROR_TEXTS: Record<SelectionError, { title: string; description: string }> = {
  tooManyItems: {
    title: 'Too many items',
    description: `You can compress up to ${MAX_COMPRESSION_ITEM_COUNT} items at a time.`,
  },
  pickerFailed: {
    title: "Couldn't open your selection",
    description:
      'Your phone may be too full, or an item may be damaged. Choose fewer items, or choose them in Files.',
  },
};

interface Props {
  error?: SelectionError;
  onPickMedia: () => void;
}

export function MediaChoice({ error, onPickMedia }: Props) {
  const navigation = useNavigation();

  const dispatch = useAppDispatch();

  function openFiles(): void {
    navigation.dispatch(StackActions.replace('Files'));
    dispatch(showMessage('Touch and hold a photo or video, then tap Compress.'));
  }

  const footer = (
    <>
      <PillButton label="Choose photos and videos" onPress={onPickMedia} />
      <PillButton label="Choose in Files" variant="text" onPress={openFiles} />
    </>
  );

  return (
    <Screen title="Compressor" footer={footer}>
      <ScrollContent>
        <MediaOnlyBanner />
        {error ? (
          <EmptyState icon="alert-outline" accent="orange" {...ERROR_TEXTS[error]} />
        ) : (
          <Introduction />
        )}
      </ScrollContent>
    </Screen>
  );
}

function Introduction() {
  return (
    <>
      <EmptyState
        icon="arrow-collapse"
        accent="purple"
        title="Make your media smaller"
        description={`Choose up to ${MAX_COMPRESSION_ITEM_COUNT} items. Their copies go to the Compressed album.`}
      />
      <Card>
        <ListRow
          icon="map-marker-check-outline"
          accent="green"
          title="Details stay"
          description="Date, location and sound"
        />
        <ListRow
          icon="compare"
          title="You decide afterwards"
          description="Compare, then keep or replace the originals"
        />
      </Card>
    </>
  );
}

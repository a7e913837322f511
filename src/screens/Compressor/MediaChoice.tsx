import { t } from '@lingui/core/macro';
import { StackActions, useNavigation } from '@react-navigation/native';

import { UnsavedJobsBanner } from './UnsavedJobsBanner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { MediaOnlyBanner } from '../../components/storage/MediaOnlyBanner';
import { ReadyToReplaceCard } from '../../components/storage/ReadyToReplaceCard';
import { MAX_PICKED_ITEM_COUNT } from '../../domain/media/presets';
import { useAppDispatch } from '../../store/hooks';
import { showMessage } from '../../store/messageSlice';

interface Props {
  hasPickerFailed: boolean;
  onPickMedia: () => void;
}

export function MediaChoice({ hasPickerFailed, onPickMedia }: Props) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function openFiles(): void {
    navigation.dispatch(StackActions.replace('Files'));
    dispatch(showMessage(t`Touch and hold a photo or video, then tap Compress.`));
  }

  const footer = (
    <>
      <PillButton label={t`Choose photos and videos`} onPress={onPickMedia} />
      <PillButton label={t`Choose in Files`} variant="text" onPress={openFiles} />
    </>
  );

  return (
    <Screen title={t`Compressor`} footer={footer}>
      <ScrollContent>
        <MediaOnlyBanner />
        <UnsavedJobsBanner />
        <ReadyToReplaceCard />
        {hasPickerFailed ? (
          <EmptyState
            icon="alert-outline"
            accent="orange"
            title={t`Couldn't open your selection`}
            description={t`Your phone may be too full, or an item may be damaged. Choose fewer items, or choose them in Files.`}
          />
        ) : (
          <Introduction />
        )}
      </ScrollContent>
    </Screen>
  );
}

function Introduction() {
  const maxCount = MAX_PICKED_ITEM_COUNT;
  return (
    <>
      <EmptyState
        icon="arrow-collapse"
        accent="purple"
        title={t`Make your media smaller`}
        description={t`Choose up to ${maxCount} items here, or any number in Files. Their copies go to the Compressed album.`}
      />
      <Card>
        <ListRow
          icon="map-marker-check-outline"
          accent="green"
          title={t`Details stay`}
          description={t`Date, location and sound`}
        />
        <ListRow
          icon="compare"
          title={t`You decide afterwards`}
          description={t`Compare, then keep or replace the originals`}
        />
      </Card>
    </>
  );
}

import type { Dispatch } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReviewAction } from './reviewState';
import { AppDialog } from '../../../components/AppDialog';
import { AppText } from '../../../components/AppText';
import { PillButton } from '../../../components/PillButton';
import { useServices } from '../../../context/ServicesContext';
import { useVolume } from '../../../context/VolumeContext';
import { isKeptCopy } from '../../../domain/suggestions/duplicatePolicy';
import type { SuggestedFile } from '../../../domain/suggestions/suggestion';
import { useDirectoryFormatter } from '../../../hooks/useDirectoryFormatter';
import { useOpenFile } from '../../../hooks/useOpenFile';
import type { StorageEntry } from '../../../ports/fileSystem';
import { useAppDispatch } from '../../../store/hooks';
import { excludePath } from '../../../store/settingsSlice';
import { getFileCategory, isVisualCategory } from '../../../utils/fileCategories';
import { formatDate } from '../../../utils/formatDate';
import { formatBytes } from '../../../utils/formatNumber';
import { getBaseName, getParentPath, getRelativePath } from '../../../utils/paths';
import type { ChooseCopy } from '../useKeptCopies';

interface Props {
  file: SuggestedFile;
  dispatch: Dispatch<ReviewAction>;
  onChooseCopy: ChooseCopy;
  onClose: () => void;
}

export function FilePreviewDialog({ file, dispatch, onChooseCopy, onClose }: Props) {
  const { mediaPreview } = useServices();
  const { rootPath } = useVolume();
  const formatDirectory = useDirectoryFormatter();
  const dispatchToStore = useAppDispatch();
  const openFile = useOpenFile();
  const { keptCopy } = file;
  const name = getBaseName(file.path);

  function keepThisCopy(previousCopy: StorageEntry): void {
    onChooseCopy(file, previousCopy);
    dispatch({ type: 'keepCopy', file });
    onClose();
  }

  function excludeFile(): void {
    dispatch({ type: 'removeFiles', paths: [file.path] });
    dispatchToStore(excludePath(file.path));
    onClose();
  }

  return (
    <AppDialog
      title={name}
      cancelLabel="Close"
      onCancel={onClose}
      actions={[{ label: 'Open', onPress: () => openFile(file.path) }]}
    >
      {isVisualCategory(getFileCategory(name)) && (
        <View style={styles.picture}>
          <mediaPreview.MediaImage path={file.path} contentFit="contain" />
        </View>
      )}
      <AppText variant="detail" color="secondaryText">
        {formatBytes(file.sizeBytes)} · {formatDate(file.modifiedMs)} ·{' '}
        {formatDirectory(getParentPath(file.path))}
      </AppText>
      {keptCopy && !isKeptCopy(file) && (
        <>
          <AppText variant="detail" color="secondaryText">
            Same as {getRelativePath(rootPath, keptCopy.path)}
          </AppText>
          <PillButton
            label="Keep this copy instead"
            variant="secondary"
            onPress={() => keepThisCopy(keptCopy)}
          />
        </>
      )}
      <PillButton label="Never show this" variant="secondary" onPress={excludeFile} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3 },
});

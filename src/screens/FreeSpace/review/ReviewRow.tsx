import { t } from '@lingui/core/macro';
import { memo } from 'react';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { EntryRow } from '../../../components/storage/EntryRow';
import { isKeptCopy, isSelectedByAll } from '../../../domain/suggestions/duplicatePolicy';
import type { SuggestedFile } from '../../../domain/suggestions/suggestion';
import { useDirectoryFormatter } from '../../../hooks/useDirectoryFormatter';
import { formatDate } from '../../../utils/formatDate';
import { getBaseName, getParentPath } from '../../../utils/paths';

interface Props {
  file: SuggestedFile;
  /** Undefined for a kept copy, which cannot be selected. */
  isSelected: boolean | undefined;
  onPress: (file: SuggestedFile) => void;
  onPreview: (file: SuggestedFile) => void;
}

export const ReviewRow = memo(function ReviewRow({ file, isSelected, onPress, onPreview }: Props) {
  const formatDirectory = useDirectoryFormatter();
  const name = getBaseName(file.path);
  return (
    <EntryRow
      entry={file}
      detail={formatDate(file.modifiedMs)}
      isSelected={isSelected}
      onPress={() => onPress(file)}
      trailing={
        <IconButton
          icon="eye-outline"
          variant="plain"
          label={t`Preview ${name}`}
          onPress={() => onPreview(file)}
        />
      }
    >
      <AppText variant="caption" color="secondaryText" numberOfLines={1} ellipsizeMode="head">
        {formatDirectory(getParentPath(file.path))}
      </AppText>
      {isKeptCopy(file) && (
        <AppText variant="label" color="success">
          {t`This copy stays`}
        </AppText>
      )}
      {!isKeptCopy(file) && !isSelectedByAll(file) && (
        <AppText variant="label" color="secondaryText">
          {t`May be needed here`}
        </AppText>
      )}
    </EntryRow>
  );
});

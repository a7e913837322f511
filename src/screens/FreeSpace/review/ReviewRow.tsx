import { t } from '@lingui/core/macro';
import { memo } from 'react';

import { AppText } from '../../../components/AppText';
import { SelectableRow } from '../../../components/storage/list/SelectableRow';
import { isKeptCopy, isSelectedByAll } from '../../../domain/suggestions/duplicatePolicy';
import type { SuggestedFile } from '../../../domain/suggestions/suggestion';
import { formatDate } from '../../../utils/formatDate';

interface Props {
  file: SuggestedFile;
  /** Undefined for a kept copy, which cannot be selected. */
  isSelected: boolean | undefined;
  onPress: (file: SuggestedFile) => void;
  onPreview: (file: SuggestedFile) => void;
}

export const ReviewRow = memo(function ReviewRow({ file, ...rowProps }: Props) {
  return (
    <SelectableRow entry={file} detail={formatDate(file.modifiedMs)} {...rowProps}>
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
    </SelectableRow>
  );
});

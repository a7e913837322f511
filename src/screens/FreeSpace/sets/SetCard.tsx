import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CopyRow } from './CopyRow';
import { describeKeepReason } from './describeKeepReason';
import { type MemberActions, PhotoTile } from './PhotoTile';
import { AppText } from '../../../components/AppText';
import { CheckboxMark } from '../../../components/CheckboxMark';
import { PillButton } from '../../../components/PillButton';
import { Touchable } from '../../../components/Touchable';
import { isSelected, type Selection, type SelectionState } from '../../../domain/storage/selection';
import { sumSizes } from '../../../domain/storage/storageIndex';
import type { SuggestedFile } from '../../../domain/suggestions/suggestion';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';
import { formatDate } from '../../../utils/formatDate';
import { formatBytes } from '../../../utils/formatNumber';

/** A card is not virtualized, and a set of duplicates can have thousands of files. */
const INITIAL_FILE_COUNT = 6;
const FILES_PER_EXPANSION = 30;

interface Props extends MemberActions {
  files: SuggestedFile[];
  /** It has no kept copy, so no control can select a whole set. */
  selection: Selection<SuggestedFile>;
}

function describeSet(files: SuggestedFile[]): string {
  const date = formatDate(files[0].modifiedMs);
  return files[0].isSimilar
    ? plural(files.length, { one: `# photo · ${date}`, other: `# photos · ${date}` })
    : plural(files.length, { one: `# copy · ${date}`, other: `# copies · ${date}` });
}

/** Similar photos or identical files. `files[0]` is the one that stays. */
export function SetCard({ files, selection, ...actions }: Props) {
  const styles = useThemedStyles(createStyles);
  const [keptFile, ...extraFiles] = files;
  // The path ties the expansion to this set, because the list recycles the card.
  const [expansion, setExpansion] = useState({ path: '', fileCount: 0 });
  const isExpanded = files.some(({ path }) => path === expansion.path);
  const shownCount = isExpanded ? expansion.fileCount : INITIAL_FILE_COUNT;
  const nextCount = Math.min(FILES_PER_EXPANSION, files.length - shownCount);

  const unselectedFiles = extraFiles.filter((file) => !isSelected(selection, file));
  const selectionState: SelectionState =
    unselectedFiles.length === 0 || (unselectedFiles.length < extraFiles.length && 'mixed');
  const toggledFiles = selectionState === true ? extraFiles : unselectedFiles;
  const size = formatBytes(sumSizes(extraFiles));
  const Member = keptFile.isSimilar ? PhotoTile : CopyRow;

  return (
    <View style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={selectionState}
        accessibilityHint={t`Selects all but the one that stays`}
        onPress={() => toggledFiles.forEach((file) => actions.onToggle(file))}
        style={styles.header}
      >
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{describeSet(files)}</AppText>
          <AppText variant="detail" color="secondaryText">
            <AppText variant="label" color="warning">{t`${size} extra`}</AppText>
            {` · ${describeKeepReason(keptFile)}`}
          </AppText>
        </View>
        <CheckboxMark selectionState={selectionState} />
      </Touchable>
      <View style={keptFile.isSimilar && styles.grid}>
        {files.slice(0, shownCount).map((file) => (
          <Member
            key={file.path}
            file={file}
            isSelected={file === keptFile ? undefined : isSelected(selection, file)}
            {...actions}
          />
        ))}
      </View>
      {nextCount > 0 && (
        <PillButton
          variant="secondary"
          label={plural(nextCount, { one: 'Show # more', other: 'Show # more' })}
          onPress={() => setExpansion({ path: keptFile.path, fileCount: shownCount + nextCount })}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    card: {
      marginBottom: spacing.sm,
      padding: spacing.xs,
      borderRadius: radii.lg,
      backgroundColor: colors.surface,
    },
    header: {
      minHeight: minTouchSize,
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.xxs,
      paddingBottom: spacing.xs,
    },
    titles: { flex: 1 },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
  });

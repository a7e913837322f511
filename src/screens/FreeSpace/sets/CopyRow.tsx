import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { KeepButton } from './KeepButton';
import type { MemberProps } from './PhotoTile';
import { AppText } from '../../../components/AppText';
import { CheckboxMark } from '../../../components/CheckboxMark';
import { EntryThumbnail } from '../../../components/storage/EntryThumbnail';
import { Touchable } from '../../../components/Touchable';
import { isKeptCopy, isSelectedByAll } from '../../../domain/suggestions/duplicatePolicy';
import { useDirectoryFormatter } from '../../../hooks/useDirectoryFormatter';
import { useIsFontLarge } from '../../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { formatList } from '../../../i18n/formatText';
import type { Theme } from '../../../theme/themes';
import { getBaseName, getParentPath } from '../../../utils/paths';

/** Identical files look the same, so a row leads with the directory. */
export function CopyRow({ file, isSelected, onOpen, onToggle, onKeep }: MemberProps) {
  const styles = useThemedStyles(createStyles);
  const isFontLarge = useIsFontLarge();
  const directory = useDirectoryFormatter()(getParentPath(file.path));
  const name = getBaseName(file.path);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t`Preview ${name}`}
        accessibilityHint={directory}
        onPress={() => onOpen(file)}
        style={[styles.summary, isFontLarge && styles.fullWidth]}
      >
        <EntryThumbnail entry={file} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText variant="label">{directory}</AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={isFontLarge ? undefined : 1}
            ellipsizeMode="middle"
          >
            {name}
          </AppText>
          {isKeptCopy(file) && (
            <AppText variant="label" color="success">{t`This copy stays`}</AppText>
          )}
          {!isKeptCopy(file) && !isSelectedByAll(file) && (
            <AppText variant="caption" color="warning">{t`May be needed here`}</AppText>
          )}
        </View>
      </Touchable>
      {isSelected !== undefined && (
        <>
          <KeepButton name={name} onPress={() => onKeep(file)} />
          <Touchable
            role="checkbox"
            aria-label={formatList([name, directory])}
            aria-checked={isSelected}
            onPress={() => onToggle(file)}
            style={styles.checkbox}
          >
            <CheckboxMark selectionState={isSelected} />
          </Touchable>
        </>
      )}
    </View>
  );
}

const createStyles = ({ radii, spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
    },
    summary: {
      flexGrow: 1,
      flexBasis: '50%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.xxs,
    },
    fullWidth: { flexBasis: '100%' },
    thumbnail: { width: minTouchSize, borderRadius: radii.sm },
    text: { flex: 1 },
    checkbox: {
      width: minTouchSize,
      height: minTouchSize,
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingRight: spacing.xxs,
    },
  });

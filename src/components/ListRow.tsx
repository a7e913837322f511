import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';
import { useIsFontLarge } from '../hooks/useIsFontLarge';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { AccentName, Theme } from '../theme/themes';

export interface ListRowProps {
  icon?: IconName;
  accent?: AccentName;
  title: string;
  description?: string;
  /** A figure at the end of the row, or below the text if the font is large. */
  valueText?: string;
  trailing?: ReactNode;
  /** Makes the row a button. */
  onPress?: () => void;
}

/** A row inside a `Card`. */
export function ListRow({
  icon,
  accent = 'blue',
  title,
  description,
  valueText,
  trailing,
  onPress,
}: ListRowProps) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const isFontLarge = useIsFontLarge();
  const value = valueText ? <AppText variant="label">{valueText}</AppText> : null;
  const content = (
    <>
      {icon && <IconBadge icon={icon} accent={accent} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description ? (
          <AppText variant="detail" color="secondaryText">
            {description}
          </AppText>
        ) : null}
        {isFontLarge && value}
      </View>
      {!isFontLarge && value}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      {!isFontLarge && <Icon name="chevron-right" color={colors.secondaryText} size={20} />}
    </Touchable>
  );
}

const createStyles = ({ spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    row: { minHeight: minTouchSize, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flex: 1 },
  });

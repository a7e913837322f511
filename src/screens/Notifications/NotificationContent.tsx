import { t } from '@lingui/core/macro';
import { useRecyclingState } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';

interface Props {
  title: string;
  text: string;
  caption: string;
}

/** The text of a notification row. A press shows it in full. */
export function NotificationContent({ title, text, caption }: Props) {
  const styles = useThemedStyles(createStyles);
  const titleLineCount = useIsFontLarge() ? 2 : 1;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [title, text]);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.content}
    >
      {title ? (
        <AppText variant="bodyStrong" numberOfLines={isExpanded ? undefined : titleLineCount}>
          {title}
        </AppText>
      ) : null}
      {text || !title ? (
        <AppText variant="detail" numberOfLines={isExpanded ? undefined : titleLineCount * 2}>
          {text || t`This notification has no text.`}
        </AppText>
      ) : null}
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { flex: 1, gap: 2, padding: spacing.sm, paddingRight: spacing.xxs },
  });

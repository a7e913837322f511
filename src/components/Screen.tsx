import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ClampedText } from './ClampedText';
import { IconButton } from './IconButton';
import { ScreenFooter } from './ScreenFooter';
import { useIsFontLarge } from '../hooks/useIsFontLarge';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';

/** Above this scale, a long word would not fit between the header's buttons. */
const MAX_TITLE_FONT_SCALE = 1.15;

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  /** Fixed at the bottom, below the scrolling content. */
  footer?: ReactNode;
  /** Replaces the action of the header's back button, but not that of Android's. */
  onBack?: () => void;
}

/** The frame of every screen. On a tab it has no back button, and the tab bar takes the inset. */
export function Screen({ title, subtitle, headerActions, footer, onBack, children }: Props) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const isFontLarge = useIsFontLarge();
  const isTab = navigation.getState()?.type === 'tab';

  return (
    <SafeAreaView style={styles.fill} edges={isTab ? ['top', 'left', 'right'] : undefined}>
      <KeyboardAvoidingView style={styles.fill} behavior="padding">
        <View style={[styles.header, isFontLarge && styles.compactHeader]}>
          {!isTab && (
            <IconButton icon="chevron-left" label={t`Back`} onPress={onBack ?? navigation.goBack} />
          )}
          <View style={styles.fill}>
            <ClampedText
              role="heading"
              variant={isTab ? 'headline' : 'title'}
              maxFontScale={MAX_TITLE_FONT_SCALE}
              numberOfLines={3}
            >
              {title}
            </ClampedText>
            {subtitle ? (
              <ClampedText variant="detail" color="secondaryText" numberOfLines={2}>
                {subtitle}
              </ClampedText>
            ) : null}
          </View>
          {headerActions}
        </View>
        <View style={styles.fill}>{children}</View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    compactHeader: { gap: spacing.xs },
  });

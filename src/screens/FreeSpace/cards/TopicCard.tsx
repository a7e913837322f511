import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { AppText } from '../../../components/AppText';
import { CheckboxMark } from '../../../components/CheckboxMark';
import { Icon, type IconName } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { RowSurface } from '../../../components/RowSurface';
import type { Appearance } from '../../../components/storage/categoryAppearance';
import { Touchable } from '../../../components/Touchable';
import type { SelectionState } from '../../../domain/storage/selection';
import { useIsFontLarge } from '../../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';

interface Props extends PropsWithChildren, Appearance {
  reason: string;
  sizeText?: string;
  /** Follows `sizeText`. */
  countText?: string;
  /** Defined if a press expands the card instead of opening a screen. */
  isExpanded?: boolean;
  /** Adds the topic to the plan, or takes it out. */
  checkbox?: { state: SelectionState; onToggle: () => void };
  onPress: () => void;
}

function getChevronName(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) {
    return 'chevron-right';
  }
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

/** One way to free space. `children` are further lines below the reason. */
export function TopicCard(props: Props) {
  const { title, icon, accent, reason, sizeText, countText, isExpanded, checkbox } = props;
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const isFontLarge = useIsFontLarge();
  return (
    <RowSurface isSelected={Boolean(checkbox?.state)}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={props.onPress}
        style={[styles.summary, checkbox && styles.summaryBesideCheckbox]}
      >
        {!isFontLarge && <IconBadge icon={icon} accent={accent} />}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            <Icon name={getChevronName(isExpanded)} color={colors.secondaryText} size={20} />
          </View>
          {sizeText ? (
            <AppText variant="detail" color="secondaryText">
              <AppText variant="label" color="warning">
                {sizeText}
              </AppText>
              {` · ${countText}`}
            </AppText>
          ) : null}
          <AppText variant="caption" color="secondaryText">
            {reason}
          </AppText>
          {props.children}
        </View>
      </Touchable>
      {checkbox && (
        <Touchable
          role="checkbox"
          aria-label={title}
          aria-checked={checkbox.state}
          onPress={checkbox.onToggle}
          style={styles.checkbox}
        >
          <CheckboxMark selectionState={checkbox.state} />
        </Touchable>
      )}
    </RowSurface>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    summary: { flex: 1, flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
    summaryBesideCheckbox: { paddingRight: spacing.xxs },
    text: { flex: 1 },
    titleRow: { flexDirection: 'row', alignItems: 'center' },
    title: { flexShrink: 1 },
    checkbox: { alignSelf: 'stretch', paddingTop: spacing.lg, paddingHorizontal: spacing.xs },
  });

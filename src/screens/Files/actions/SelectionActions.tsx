import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { describeUnavailability, type EntryAction } from './actionRules';
import { ClampedText } from '../../../components/ClampedText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useTargetCard, useVolume } from '../../../context/VolumeContext';
import type { Selection } from '../../../domain/storage/selection';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { getCardMoveLabel } from '../../../i18n/describeTransfer';
import type { Volume } from '../../../ports/fileSystem';
import type { Theme } from '../../../theme/themes';

interface ActionButton {
  action: EntryAction;
  icon: IconName;
  label: string;
  spokenLabel: string;
}

/** The second group frees space. It wraps as a whole if both do not fit in one row. */
function listButtonGroups(card: Volume | undefined): ActionButton[][] {
  const fileButtons: ActionButton[] = [
    {
      action: 'share',
      icon: 'share-variant-outline',
      label: t`Share`,
      spokenLabel: t`Share selected`,
    },
    { action: 'move', icon: 'folder-move-outline', label: t`Move`, spokenLabel: t`Move selected` },
    { action: 'copy', icon: 'content-copy', label: t`Copy`, spokenLabel: t`Copy selected` },
    { action: 'rename', icon: 'pencil-outline', label: t`Rename`, spokenLabel: t`Rename selected` },
  ];
  const compressButton: ActionButton = {
    action: 'compress',
    icon: 'arrow-collapse',
    label: t`Compress`,
    spokenLabel: t`Compress selected`,
  };
  const deleteButton: ActionButton = {
    action: 'delete',
    icon: 'trash-can-outline',
    label: t`Delete`,
    spokenLabel: t`Delete selected`,
  };
  if (!card) {
    return [fileButtons, [compressButton, deleteButton]];
  }
  const label = getCardMoveLabel(card);
  const icon = card.kind === 'usbDrive' ? 'usb-flash-drive-outline' : 'micro-sd';
  const cardButton: ActionButton = { action: 'moveToCard', icon, label, spokenLabel: label };
  return [fileButtons, [compressButton, cardButton, deleteButton]];
}

interface Props {
  selection: Selection;
  onAction: (action: EntryAction) => void;
}

/** An unavailable action is dimmed but still takes a press, which tells the user the cause. */
export function SelectionActions({ selection, onAction }: Props) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const { rootPath } = useVolume();
  const card = useTargetCard();

  function renderButton({ action, icon, label, spokenLabel }: ActionButton) {
    const unavailableMessage = describeUnavailability(action, selection, rootPath);
    const color = action === 'delete' ? 'danger' : 'primary';
    return (
      <Touchable
        key={action}
        aria-label={spokenLabel}
        accessibilityHint={unavailableMessage ?? undefined}
        onPress={() => onAction(action)}
        style={[styles.button, unavailableMessage !== null && styles.unavailable]}
      >
        <Icon name={icon} color={colors[color]} />
        <ClampedText variant="caption" color={color}>
          {label}
        </ClampedText>
      </Touchable>
    );
  }

  return (
    <View style={styles.bar}>
      {listButtonGroups(card).map((buttons) => (
        <View key={buttons[0].action} style={[styles.group, { flexGrow: buttons.length }]}>
          {buttons.map(renderButton)}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({
  colors,
  radii,
  spacing,
  cardShadow,
  disabledOpacity,
  minTouchSize,
}: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.xxs,
      // Six labels need more than the width of the footer at 360 dp.
      marginHorizontal: -spacing.xs,
      paddingHorizontal: spacing.xxs,
      borderRadius: radii.xl,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
    group: {
      maxWidth: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-around',
      columnGap: spacing.xxs,
    },
    button: {
      minWidth: minTouchSize,
      alignItems: 'center',
      gap: 2,
      paddingVertical: spacing.xs,
    },
    unavailable: { opacity: disabledOpacity },
  });

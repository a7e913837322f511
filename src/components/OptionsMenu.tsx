import { useState } from 'react';
import { Menu } from 'react-native-paper';
import { useTheme } from 'styled-components/native';

import type { IconName } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import type { ButtonAction } from './PillButton';
import { useDoubleTapGuard } from '../context/DoubleTapGuardContext';

export interface MenuOption extends ButtonAction {
  icon: IconName;
}

interface Props extends Omit<IconButtonProps, 'onPress'> {
  options: MenuOption[];
}

/** An icon button that opens a menu. */
export function OptionsMenu({ options, ...buttonProps }: Props) {
  const { radii, clampedFontScale } = useTheme();
  const guardPress = useDoubleTapGuard();
  const [isOpen, setIsOpen] = useState(false);
  const button = <IconButton {...buttonProps} onPress={() => setIsOpen(true)} />;
  if (!isOpen) {
    return button;
  }
  return (
    <Menu
      visible
      anchor={button}
      anchorPosition="bottom"
      contentStyle={{ borderRadius: radii.md }}
      onDismiss={guardPress(() => setIsOpen(false))}
    >
      {options.map(({ label, icon, onPress }) => (
        <Menu.Item
          key={label}
          title={label}
          titleMaxFontSizeMultiplier={clampedFontScale}
          leadingIcon={icon}
          onPress={guardPress(() => {
            setIsOpen(false);
            onPress();
          })}
        />
      ))}
    </Menu>
  );
}

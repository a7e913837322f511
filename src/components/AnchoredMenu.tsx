import { t } from '@lingui/core/macro';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Menu } from 'react-native-paper';
import { useTheme } from 'styled-components/native';

import type { IconName } from './Icon';
import type { ButtonAction } from './PillButton';
import { useDoubleTapGuard } from '../context/DoubleTapGuardContext';

export interface MenuOption extends ButtonAction {
  icon: IconName;
}

interface Props {
  options: MenuOption[];
  renderAnchor: (openMenu: () => void) => ReactNode;
}

/** A menu below the control that opens it. */
export function AnchoredMenu({ options, renderAnchor }: Props) {
  const { radii, spacing, clampedFontScale } = useTheme();
  const guardPress = useDoubleTapGuard();
  const [isOpen, setIsOpen] = useState(false);
  // Paper's limit of 280 dp would truncate a long label in a large font.
  const widthLimit = { maxWidth: useWindowDimensions().width - spacing.md };
  const anchor = renderAnchor(() => setIsOpen(true));
  if (!isOpen) {
    return anchor;
  }
  return (
    <Menu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      contentStyle={{ borderRadius: radii.md }}
      overlayAccessibilityLabel={t`Close`}
      onDismiss={guardPress(() => setIsOpen(false))}
    >
      {options.map(({ label, icon, onPress }) => (
        <Menu.Item
          key={label}
          title={label}
          titleMaxFontSizeMultiplier={clampedFontScale}
          leadingIcon={icon}
          style={widthLimit}
          contentStyle={widthLimit}
          onPress={guardPress(() => {
            setIsOpen(false);
            onPress();
          })}
        />
      ))}
    </Menu>
  );
}

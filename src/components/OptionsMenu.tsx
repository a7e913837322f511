import { AnchoredMenu, type MenuOption } from './AnchoredMenu';
import { IconButton, type IconButtonProps } from './IconButton';

interface Props extends Omit<IconButtonProps, 'onPress'> {
  options: MenuOption[];
}

/** An icon button that opens a menu. */
export function OptionsMenu({ options, ...buttonProps }: Props) {
  return (
    <AnchoredMenu
      options={options}
      renderAnchor={(openMenu) => <IconButton {...buttonProps} onPress={openMenu} />}
    />
  );
}

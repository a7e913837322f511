import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: TalkBack skips it, so the control around it needs its own label. */
export function Icon({ name, color, size = 24 }: Props) {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}

import { Defs, LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** Defines the blue-to-green gradient inside an `Svg`, for use as `url(#id)`. */
export function StorageGradient({ id }: { id: string }) {
  const { accents } = useTheme();
  return (
    <Defs>
      <LinearGradient id={id}>
        <Stop offset="0" stopColor={accents.blue} />
        <Stop offset="1" stopColor={accents.green} />
      </LinearGradient>
    </Defs>
  );
}

import { useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { AppText } from './AppText';
import { useServices } from '../context/ServicesContext';
import { useAsyncResult } from '../hooks/useAsyncResult';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { createTint, type Theme } from '../theme/themes';

interface Props {
  packageName: string;
  label: string;
}

/** An app's icon, loaded on mount. The initial of `label` stands in while there is none. */
export function AppIcon({ packageName, label }: Props) {
  const styles = useThemedStyles(createStyles);
  const { accents } = useTheme();
  const { installedApps } = useServices();
  const iconUri = useAsyncResult(
    'getAppIcon',
    useCallback(() => installedApps.getIconUri(packageName), [installedApps, packageName]),
  );

  // In a recycled row, `iconUri.value` is the previous app's icon until the status is `loaded`.
  if (iconUri.status === 'loaded') {
    return (
      <Image aria-hidden source={{ uri: iconUri.value }} fadeDuration={0} style={styles.icon} />
    );
  }

  const accentColors = Object.values(accents);
  const tint = createTint(accentColors[packageName.length % accentColors.length]);
  const [initial = ''] = Array.from(label.trim());
  return (
    <View aria-hidden style={[styles.icon, styles.placeholder, { backgroundColor: tint }]}>
      <AppText variant="title" allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const createStyles = ({ radii }: Theme) =>
  StyleSheet.create({
    icon: { width: 48, height: 48 },
    placeholder: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  });

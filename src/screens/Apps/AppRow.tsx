import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { describeLastUse } from './describeLastUse';
import { SIZE_PARTS } from './sizeParts';
import { Swatch } from './Swatch';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { RowSurface } from '../../components/RowSurface';
import { Touchable } from '../../components/Touchable';
import type { AppEntry } from '../../domain/apps/appSizes';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';
import { formatDate } from '../../utils/formatDate';
import { formatBytes, UNAVAILABLE_TEXT } from '../../utils/formatNumber';

interface Props {
  app: AppEntry;
  isSizePending: boolean;
}

export function AppRow({ app, isSizePending }: Props) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const isFontLarge = useIsFontLarge();
  const { packageName, label, versionName, installedAtMs, lastUsedAtMs, sizes } = app;
  const installDate = formatDate(installedAtMs);

  return (
    <RowSurface>
      <Touchable
        onPress={() => navigation.navigate('AppDetail', { packageName })}
        style={styles.content}
      >
        <View style={styles.summary}>
          <AppIcon packageName={packageName} label={label} />
          <View style={styles.fill}>
            <View style={!isFontLarge && styles.titleLine}>
              <AppText variant="bodyStrong" numberOfLines={2} style={!isFontLarge && styles.fill}>
                {label}
              </AppText>
              <TotalSize app={app} isSizePending={isSizePending} />
            </View>
            {lastUsedAtMs !== null && (
              <AppText variant="detail" color="secondaryText">
                {describeLastUse(lastUsedAtMs)}
              </AppText>
            )}
            <AppText variant="caption" color="secondaryText">
              {versionName
                ? t`Installed ${installDate} · Version ${versionName}`
                : t`Installed ${installDate}`}
            </AppText>
          </View>
        </View>
        {sizes && (
          <View style={!isFontLarge && styles.sizeParts}>
            {SIZE_PARTS.map((part) => (
              <View key={part.field} style={styles.sizePart}>
                <Swatch accent={part.accent} />
                <AppText variant="caption" color="secondaryText">
                  {t(part.label)} {formatBytes(sizes[part.field])}
                </AppText>
              </View>
            ))}
          </View>
        )}
      </Touchable>
    </RowSurface>
  );
}

function TotalSize({ app: { sizes }, isSizePending }: Props) {
  if (sizes) {
    return (
      <AppText variant="label" color="warning">
        {formatBytes(sizes.totalBytes)}
      </AppText>
    );
  }
  return (
    <AppText
      variant="label"
      color="secondaryText"
      aria-label={isSizePending ? t`Measuring size` : t`Size unavailable`}
    >
      {isSizePending ? '…' : UNAVAILABLE_TEXT}
    </AppText>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    content: { flex: 1, gap: spacing.xs, padding: spacing.sm },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    titleLine: {
      flexDirection: 'row',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
    sizeParts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
    sizePart: { minWidth: '28%', flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  });

import { StyleSheet, View } from 'react-native';

import type { DeviceSection } from './deviceSections';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/FieldRow';
import { IconBadge } from '../../components/IconBadge';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';

const SECTION_BADGES = {
  device: { icon: 'cellphone', accent: 'teal' },
  system: { icon: 'android', accent: 'green' },
  display: { icon: 'cellphone-screenshot', accent: 'purple' },
  memory: { icon: 'memory', accent: 'orange' },
  storage: { icon: 'chart-donut', accent: 'blue' },
  battery: { icon: 'battery-70', accent: 'green' },
  cpu: { icon: 'chip', accent: 'pink' },
  sensors: { icon: 'access-point', accent: 'amber' },
} as const;

export function SectionCard({ section: { id, title, fields } }: { section: DeviceSection }) {
  const styles = useThemedStyles(createStyles);
  const isFontLarge = useIsFontLarge();
  return (
    <Card>
      <View style={styles.heading}>
        <IconBadge {...SECTION_BADGES[id]} />
        <AppText role="heading" variant={isFontLarge ? 'bodyStrong' : 'heading'}>
          {title}
        </AppText>
      </View>
      {fields.map((field, fieldIndex) => (
        // Two sensors can have the same name.
        <FieldRow key={fieldIndex} {...field} />
      ))}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  });

import { StyleSheet, View } from 'react-native';

import { getTopicAppearance } from './topicAppearance';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RowSurface } from '../../components/RowSurface';
import { EntryThumbnail } from '../../components/storage/EntryThumbnail';
import { Touchable } from '../../components/Touchable';
import type { Suggestion } from '../../domain/suggestions/suggestion';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';
import { formatBytes, formatCount } from '../../utils/formatNumber';

const PREVIEW_COUNT = 3;

interface Props {
  suggestion: Suggestion;
  onOpen: (suggestion: Suggestion) => void;
}

export function SuggestionRow({ suggestion, onOpen }: Props) {
  const styles = useThemedStyles(createStyles);
  const { kind, sizeBytes, itemCount, files, apps } = suggestion;
  const { title, reason, icon, accent } = getTopicAppearance(suggestion);

  return (
    <RowSurface>
      <Touchable onPress={() => onOpen(suggestion)} style={styles.content}>
        <ListRow icon={icon} accent={accent} title={title} description={reason} />
        <View style={styles.summary}>
          <View style={styles.totals}>
            <AppText variant="heading" color="warning">
              {kind === 'compressibleVideos' && '≈ '}
              {formatBytes(sizeBytes)}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {formatCount(itemCount, apps ? 'app' : 'file')}
            </AppText>
          </View>
          <View style={styles.previews}>
            {files.slice(0, PREVIEW_COUNT).map((file) => (
              <EntryThumbnail key={file.path} entry={file} style={styles.thumbnail} />
            ))}
            {apps?.slice(0, PREVIEW_COUNT).map(({ packageName, label }) => (
              <AppIcon key={packageName} packageName={packageName} label={label} />
            ))}
          </View>
        </View>
      </Touchable>
    </RowSurface>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    content: { flex: 1, gap: spacing.xs, padding: spacing.sm },
    summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
    totals: { flexGrow: 1, paddingLeft: spacing.xxs },
    previews: { flexDirection: 'row', gap: spacing.xxs },
    thumbnail: { width: 48, borderRadius: radii.md },
  });

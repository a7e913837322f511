import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TopicCard } from './TopicCard';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { EntryThumbnail } from '../../../components/storage/EntryThumbnail';
import { findPart, type PlanPart } from '../../../domain/plan/plan';
import type { SelectionState } from '../../../domain/storage/selection';
import { sumSizes } from '../../../domain/storage/storageIndex';
import { countItems, type Suggestion } from '../../../domain/suggestions/suggestion';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { formatList } from '../../../i18n/formatText';
import type { Theme } from '../../../theme/themes';
import { formatBytes } from '../../../utils/formatNumber';
import type { PlanState } from '../plan/usePlan';
import { describeItemCount, getTopicAppearance, useTopicAppearance } from '../topicAppearance';

const PREVIEW_COUNT = 3;

export interface CardActions {
  planState: PlanState;
  onOpen: (suggestion: Suggestion) => void;
}

/** A press adds all of `suggestions` to the plan, or takes them out if all of them are in it. */
function createCheckbox(suggestions: Suggestion[], planState: PlanState) {
  const parts = suggestions.flatMap(({ kind }) => findPart(planState.plan, kind) ?? []);
  const itemCount = countItems(suggestions);
  if (itemCount === 0 && parts.length === 0) {
    return undefined;
  }
  const state: SelectionState = parts.length > 0 && (countItems(parts) >= itemCount || 'mixed');
  const updatePlan = state === true ? planState.removeSuggestions : planState.addSuggestions;
  return { state, onToggle: () => updatePlan(suggestions) };
}

function describePart({ itemCount, sizeBytes }: PlanPart): string {
  const size = formatBytes(sizeBytes);
  return plural(itemCount, { one: `# selected · ${size}`, other: `# selected · ${size}` });
}

export function SuggestionCard({
  suggestion,
  planState,
  onOpen,
}: CardActions & { suggestion: Suggestion }) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const { kind, sizeBytes, itemCount, files, apps } = suggestion;
  const { section, isVisual, ...appearance } = useTopicAppearance(suggestion);
  const isCompression = kind === 'compressibleVideos';
  const part = findPart(planState.plan, kind);
  const size = isCompression ? `≈ ${formatBytes(sizeBytes)}` : formatBytes(sizeBytes);

  return (
    <TopicCard
      {...appearance}
      reason={
        kind === 'duplicates' && itemCount === 0
          ? t`Only copies that may be needed where they are`
          : appearance.reason
      }
      sizeText={itemCount > 0 ? size : undefined}
      countText={describeItemCount(suggestion)}
      checkbox={isCompression ? undefined : createCheckbox([suggestion], planState)}
      onPress={() => (kind === 'ownTrash' ? navigation.navigate('Trash') : onOpen(suggestion))}
    >
      {part && (part.itemCount !== itemCount || part.sizeBytes !== sizeBytes) && (
        <AppText variant="label" color="primary">
          {describePart(part)}
        </AppText>
      )}
      {section === 'personal' && (isVisual || apps) && (
        <View style={styles.previews}>
          {files.slice(0, PREVIEW_COUNT).map((file) => (
            <EntryThumbnail key={file.path} entry={file} style={styles.thumbnail} />
          ))}
          {apps?.slice(0, PREVIEW_COUNT).map(({ packageName, label }) => (
            <AppIcon key={packageName} packageName={packageName} label={label} />
          ))}
        </View>
      )}
    </TopicCard>
  );
}

/** One card for several minor `suggestions`, which expands to their own cards. */
export function MinorSuggestionsCard({
  suggestions,
  ...actions
}: CardActions & { suggestions: Suggestion[] }) {
  const styles = useThemedStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const cards = suggestions.map((suggestion) => (
    <SuggestionCard key={suggestion.kind} suggestion={suggestion} {...actions} />
  ));
  if (suggestions.length < 2) {
    return cards;
  }
  return (
    <>
      <TopicCard
        title={t`Other leftovers`}
        icon="package-variant"
        accent="amber"
        reason={formatList(suggestions.map((suggestion) => getTopicAppearance(suggestion).title))}
        sizeText={formatBytes(sumSizes(suggestions))}
        countText={describeItemCount({ itemCount: countItems(suggestions) })}
        isExpanded={isExpanded}
        checkbox={createCheckbox(suggestions, actions.planState)}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.nestedCards}>{cards}</View>}
    </>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    previews: { flexDirection: 'row', gap: spacing.xxs, paddingTop: spacing.xs },
    thumbnail: { width: 48, borderRadius: radii.sm },
    nestedCards: { paddingLeft: spacing.md },
  });

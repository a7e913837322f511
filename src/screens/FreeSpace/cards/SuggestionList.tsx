import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CardActions, MinorSuggestionsCard, SuggestionCard } from './SuggestionCard';
import { TopicCard } from './TopicCard';
import { AppText } from '../../../components/AppText';
import { ReadyToReplaceCard } from '../../../components/storage/ReadyToReplaceCard';
import { NO_SIMILAR_PHOTOS, type Suggestion } from '../../../domain/suggestions/suggestion';
import { useCacheClear } from '../../../hooks/useCacheClear';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';
import { getTopicAppearance, type SectionName } from '../topicAppearance';

export function SuggestionList({
  suggestions,
  ...actions
}: CardActions & { suggestions: Suggestion[] }) {
  const navigation = useNavigation();
  const requestCacheClear = useCacheClear();

  function filterSection(section: SectionName): Suggestion[] {
    return suggestions.filter((suggestion) => getTopicAppearance(suggestion).section === section);
  }

  function renderCards(section: SectionName) {
    return filterSection(section).map((suggestion) => (
      <SuggestionCard key={suggestion.kind} suggestion={suggestion} {...actions} />
    ));
  }

  const keepingCards = renderCards('keeping');
  return (
    <>
      <ReadyToReplaceCard />
      {keepingCards.length > 0 && <Section title={t`Keep your files`}>{keepingCards}</Section>}
      <Section title={t`Clear leftovers`}>
        {renderCards('leftovers')}
        <MinorSuggestionsCard suggestions={filterSection('minorLeftovers')} {...actions} />
        <TopicCard
          title={t`App caches`}
          icon="cached"
          accent="teal"
          reason={t`Android asks, then clears only the part in shared storage. The amount varies.`}
          onPress={requestCacheClear}
        />
      </Section>
      <Section title={t`Your files and apps`}>
        {!suggestions.some(({ kind }) => kind === 'similarPhotos') && (
          <SuggestionCard suggestion={NO_SIMILAR_PHOTOS} {...actions} />
        )}
        {renderCards('personal')}
        <TopicCard
          title={t`Swipe review`}
          icon="cards-outline"
          accent="blue"
          reason={t`Keep or discard your camera's photos, a month at a time`}
          onPress={() => navigation.navigate('SwipeMonths')}
        />
      </Section>
    </>
  );
}

function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    title: { paddingBottom: spacing.xs },
  });

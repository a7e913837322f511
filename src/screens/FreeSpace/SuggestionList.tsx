import { View } from 'react-native';

import { SuggestionRow } from './SuggestionRow';
import { getTopicAppearance } from './topicAppearance';
import type { SpaceTarget } from './useSpaceTarget';
import { AppText } from '../../components/AppText';
import { countSuggestionsToReach, type Suggestion } from '../../domain/suggestions/suggestion';
import { formatBytes } from '../../utils/formatNumber';

interface Props {
  suggestions: Suggestion[];
  target: SpaceTarget;
  onOpen: (suggestion: Suggestion) => void;
}

export function SuggestionList({ suggestions, target, onOpen }: Props) {
  const neededCount = countSuggestionsToReach(suggestions, target.remainingBytes);

  function renderSection(title: string, sectionSuggestions: Suggestion[]) {
    if (sectionSuggestions.length === 0) {
      return null;
    }
    return (
      <>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <View>
          {sectionSuggestions.map((suggestion) => (
            <SuggestionRow
              key={getTopicAppearance(suggestion).title}
              suggestion={suggestion}
              onOpen={onOpen}
            />
          ))}
        </View>
      </>
    );
  }

  return (
    <>
      {renderSection(
        `Safest way to ${formatBytes(target.targetBytes ?? 0)}`,
        suggestions.slice(0, neededCount),
      )}
      {renderSection(
        neededCount > 0 ? 'More you could free' : 'Safest first',
        suggestions.slice(neededCount),
      )}
    </>
  );
}

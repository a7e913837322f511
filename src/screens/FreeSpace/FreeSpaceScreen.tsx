import { t } from '@lingui/core/macro';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { PlanScreen } from './plan/PlanScreen';
import { usePlan } from './plan/usePlan';
import { AppsReviewScreen } from './review/AppsReviewScreen';
import { JunkReviewScreen } from './review/JunkReviewScreen';
import type { ReviewProps } from './review/ReviewFooter';
import { ReviewScreen } from './review/ReviewScreen';
import { SimilarPhotosScreen } from './sets/SimilarPhotosScreen';
import { SuggestionsScreen } from './SuggestionsScreen';
import { useSuggestions } from './useSuggestions';
import { ExcludedPathsGate } from '../../components/storage/ExcludedPathsGate';
import { StorageAccessGate } from '../../components/storage/StorageAccessGate';
import { findPart } from '../../domain/plan/plan';
import type { Suggestion } from '../../domain/suggestions/suggestion';

const Stack = createNativeStackNavigator<Record<'Suggestions' | 'Review' | 'Plan', undefined>>();

export function FreeSpaceScreen() {
  return (
    <StorageAccessGate
      title={t`Free up space`}
      requiredAccess="all"
      explanation={t`Sparebyte needs all-files access to find duplicates, old downloads and chat media.`}
    >
      <ExcludedPathsGate title={t`Free up space`}>
        <FreeSpaceNavigator />
      </ExcludedPathsGate>
    </StorageAccessGate>
  );
}

/** Holds the suggestions and the plan, which can have too many files for a route parameter. */
function FreeSpaceNavigator() {
  const suggestionState = useSuggestions();
  const planState = usePlan(suggestionState.suggestions);
  const [review, setReview] = useState<ReviewProps | null>(null);
  const animation = useReducedMotion() ? 'none' : 'default';

  function prepareReview(suggestion: Suggestion): void {
    setReview({
      suggestion,
      plannedItems: findPart(planState.plan, suggestion.kind) ?? {},
      onChoose: (items) => planState.setItems(suggestion, items),
    });
  }

  function renderReview(props: ReviewProps) {
    switch (props.suggestion.kind) {
      case 'junk':
        return <JunkReviewScreen {...props} />;
      case 'unusedApps':
        return <AppsReviewScreen {...props} />;
      case 'similarPhotos':
        return <SimilarPhotosScreen {...props} suggestionState={suggestionState} />;
      default:
        return <ReviewScreen {...props} onChooseCopy={suggestionState.keptCopyState.chooseCopy} />;
    }
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Suggestions">
        {({ navigation }) => (
          <SuggestionsScreen
            suggestionState={suggestionState}
            planState={planState}
            onOpenSuggestion={(suggestion) => {
              prepareReview(suggestion);
              navigation.navigate('Review');
            }}
            onOpenPlan={() => navigation.navigate('Plan')}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="Review">{() => review && renderReview(review)}</Stack.Screen>
      <Stack.Screen name="Plan">
        {() => (
          <PlanScreen
            plan={planState.plan}
            isPlanCurrent={suggestionState.isCurrent && planState.isCurrent}
            onProcessed={planState.removeFiles}
          />
        )}
      </Stack.Screen>
    </Stack.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ReviewScreen } from './review/ReviewScreen';
import { SuggestionsScreen } from './SuggestionsScreen';
import { ExcludedPathsGate } from '../../components/ExcludedPathsGate';
import { StorageAccessGate } from '../../components/StorageAccessGate';
import type { Suggestion } from '../../domain/suggestions/suggestion';

const Stack = createNativeStackNavigator<{ Suggestions: undefined; Review: undefined }>();

export function FreeSpaceScreen() {
  // A suggestion can hold 100,000 files, which is too much for a route parameter.
  const [reviewedSuggestion, setReviewedSuggestion] = useState<Suggestion | null>(null);

  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <StorageAccessGate
      title="Free up space"
      requiredAccess="all"
      purpose="find duplicates, old downloads and chat media"
    >
      <ExcludedPathsGate title="Free up space">
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Suggestions">
            {({ navigation }) => (
              <SuggestionsScreen
                onReview={(suggestion) => {
                  setReviewedSuggestion(suggestion);
                  navigation.navigate('Review');
                }}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="Review">
            {() => reviewedSuggestion && <ReviewScreen suggestion={reviewedSuggestion} />}
          </Stack.Screen>
        </Stack.Navigator>
      </ExcludedPathsGate>
    </StorageAccessGate>
  );
}

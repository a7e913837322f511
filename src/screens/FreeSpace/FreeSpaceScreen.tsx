import { t } from '@lingui/core/macro';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ReviewScreen, type ReviewScreenProps } from './review/ReviewScreen';
import { SuggestionsScreen } from './SuggestionsScreen';
import { ExcludedPathsGate } from '../../components/storage/ExcludedPathsGate';
import { StorageAccessGate } from '../../components/storage/StorageAccessGate';

const Stack = createNativeStackNavigator<{ Suggestions: undefined; Review: undefined }>();

export function FreeSpaceScreen() {
  // A suggestion can hold 100,000 files, which is too much for a route parameter.
  const [review, setReview] = useState<ReviewScreenProps | null>(null);

  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <StorageAccessGate
      title="Free up space"
      requiredAccess="all"
      explanation={t`Sparebyte needs all-files access to find duplicates, old downloads and chat media.`}
    >
      <ExcludedPathsGate title="Free up space">
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Suggestions">
            {({ navigation }) => (
              <SuggestionsScreen
                onReview={(nextReview) => {
                  setReview(nextReview);
                  navigation.navigate('Review');
                }}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="Review">{() => review && <ReviewScreen {...review} />}</Stack.Screen>
        </Stack.Navigator>
      </ExcludedPathsGate>
    </StorageAccessGate>
  );
}

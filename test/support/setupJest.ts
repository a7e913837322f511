import 'react-native-gesture-handler/jestSetup';

import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { Animated } from 'react-native';

import { activatePhoneLocale } from './activatePhoneLocale';

configure({ asyncUtilTimeout: 20_000 });

// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// The preset's mock records each call, and React's scheduler makes one for every component.
performance.now = Date.now;

beforeEach(() => activatePhoneLocale());

// Unmounting aborts the pending loaders. The hook of the library's main entry first waits for one
// task, in which a loader would set state outside `act`.
afterEach(cleanupAsync);

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The real component loads its font and then sets state outside `act`.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => ({
  __esModule: true,
  default: () => null,
}));

// Gives every list a viewport of 15 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Paper's fades would otherwise end on a timer, outside `act`.
Animated.timing = (value, { toValue }) => ({
  start(onEnd) {
    value.setValue(toValue);
    onEnd?.({ finished: true });
  },
  stop: () => undefined,
});

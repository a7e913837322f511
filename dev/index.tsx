import '@expo/metro-runtime';
import './coveredScreens.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';

import { createDevServices } from './createDevServices';
import { parseScenario } from './scenario';
import { App } from '../src/App';
import { createFakeLocalization } from '../test/fakes/fakeLocalization';

// React Native's press events have a `timestamp`, which react-native-web leaves out.
Object.defineProperty(Event.prototype, 'timestamp', {
  get(this: Event) {
    return this.timeStamp;
  },
});

const languageTags = new URLSearchParams(window.location.search).get('language')?.split(',');
const services = {
  ...createDevServices(parseScenario(window.location.search)),
  localization: createFakeLocalization(languageTags && { languageTags }),
};

function DevApp() {
  // The Android build embeds these fonts instead: see app.config.ts.
  const [areFontsLoaded] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  return areFontsLoaded ? <App services={services} /> : null;
}

registerRootComponent(DevApp);

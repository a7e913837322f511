import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createAndroidServices } from './src/adapters/createAndroidServices';
import { App } from './src/App';

const services = createAndroidServices();

registerRootComponent(() => createElement(App, { services }));

import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from './App';
import { name as appName } from './app.json';
import { nativePlatform } from './src/native/nativePlatform';

function PhoneRoot() {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { platform: nativePlatform }),
  );
}

AppRegistry.registerComponent(appName, () => PhoneRoot);

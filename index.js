// First: uuid needs the global `crypto.getRandomValues`.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createNativePlatform } from './src/platform/native';

// Outside React, because it registers Notifee's background handler, which runs without any UI.
const platform = createNativePlatform();

function Root() {
  return <App platform={platform} />;
}

registerRootComponent(Root);

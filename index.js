// Must be first: ids and passcode salts need crypto.getRandomValues.
import 'react-native-get-random-values';
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import {
  createNativeAdapters,
  registerNotificationHandlers,
} from './src/adapters/native';

function NativeApp() {
  // One set per mount: Android can start a new activity, with a new launch
  // file, in a JavaScript runtime that outlived the previous activity.
  const [adapters] = useState(createNativeAdapters);
  return <App adapters={adapters} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => NativeApp);

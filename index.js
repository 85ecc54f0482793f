// Must be first: ids and passcode salts need crypto.getRandomValues.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/adapters/native';

const adapters = createNativeAdapters();

function NativeApp() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);

// Hermes lacks crypto.getRandomValues, which uuid needs, so this import comes first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createAppRuntime } from './src/createAppRuntime';
import { createNativeServices } from './src/native/createNativeServices';

// Android also loads this file with no screen, to deliver a notification event.
const runtime = createAppRuntime(createNativeServices());
void runtime.startApp();

AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);

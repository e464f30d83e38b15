// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createRootComponent } from './src/device/native/rootComponent';

const Root = createRootComponent(App);

AppRegistry.registerComponent(appName, () => Root);

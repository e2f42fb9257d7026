import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { Main } from './src/main';
import './src/platform/native/notification-presses';

AppRegistry.registerComponent(appName, () => Main);

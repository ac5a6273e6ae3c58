import 'intl-pluralrules';
import 'react-native-get-random-values';
import './src/services/device/hermes';
import './src/services/device/webCrypto';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { registerNotifier } from './src/services/device/notifier';

registerNotifier();
AppRegistry.registerComponent(name, () => App);

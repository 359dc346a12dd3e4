import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/App';
import { createPhoneDevice } from './src/device';

const App = createApp(createPhoneDevice());

AppRegistry.registerComponent(appName, () => App);

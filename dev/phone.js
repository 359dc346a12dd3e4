// The entry point of debug builds. Release builds start from index.js.
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createApp } from '../src/App';
import { createPhoneDevice } from '../src/device';
import { SocketPushGateway } from './SocketPushGateway';

// The server of `npm run dev`. Android reaches it after `adb reverse tcp:3000 tcp:3000`.
const DEV_SERVER_URL = 'http://localhost:3000';

const App = createApp({
    ...createPhoneDevice(),
    defaultServerUrl: DEV_SERVER_URL,
    allowsHttp: true,
    pushGateway: new SocketPushGateway(),
});

AppRegistry.registerComponent(appName, () => App);

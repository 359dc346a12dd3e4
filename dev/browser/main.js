import { AppRegistry } from 'react-native';
import { createApp } from '../../src/App';
import { SocketPushGateway } from '../SocketPushGateway';
import { DateTimePicker } from './DateTimePicker';
import { files, PdfViewer, pickers, shareFile } from './files';
import { createLocation } from './location';
import { notifications } from './notifications';

const App = createApp({
    name: 'Browser preview',
    defaultServerUrl: `${window.location.origin}/api`,
    allowsHttp: true,
    location: createLocation(document.getElementById('position')),
    OfficeMap: null,
    DateTimePicker,
    pickers,
    files,
    PdfViewer,
    shareFile,
    notifications,
    pushGateway: new SocketPushGateway(),
});

AppRegistry.registerComponent('Rekan', () => App);
AppRegistry.runApplication('Rekan', { rootTag: document.getElementById('phone') });

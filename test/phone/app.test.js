import { spawn } from 'node:child_process';
import { once } from 'node:events';
import notifee, { EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Picker } from '@react-native-picker/picker';
import { act, configure, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import Config from 'react-native-config';
import WebSocket from 'ws';
import { queryClient } from '../../src/services/queryClient';
import { useSessionStore } from '../../src/store/sessionStore';

// The server uses import.meta, which Jest cannot load, so it runs in a child process.
const SERVER_SCRIPT = `
    import { createCompany, PASSWORD } from './test/support/company.js';
    import { startTestServer } from './test/support/testServer.js';

    const server = await startTestServer();
    const { employee, sickLeave } = await createCompany(server);
    process.once('disconnect', server.stop);
    process.send({ serverUrl: server.url, email: employee.member.email, password: PASSWORD, sickLeave });
`;

// With an empty cache, Babel transforms the whole app during the first test.
jest.setTimeout(240_000);

let serverProcess;
let fixture;
let App;

const pressButton = async name => fireEventAsync.press(await screen.findByRole('button', { name }));

const signIn = async () => {
    await fireEventAsync.changeText(await screen.findByLabelText('E-mail address'), fixture.email);
    await fireEventAsync.changeText(screen.getByLabelText('Password'), fixture.password);
    await pressButton('Sign in');
    await screen.findByText('Leave balances');
};

const openLeaveForm = async () => {
    await signIn();
    await fireEventAsync.press(screen.getByLabelText('Requests'));
    await pressButton('New request');
    await pressButton(/^Leave/);
    await screen.findByText('Start date');
};

beforeAll(async () => {
    configure({ asyncUtilTimeout: 60_000 });
    // The server's replies arrive outside act().
    global.IS_REACT_ACT_ENVIRONMENT = false;
    global.WebSocket = WebSocket;
    // Garbage collection timers would keep Jest from exiting.
    queryClient.setQueryDefaults([], { gcTime: Infinity });
    serverProcess = spawn(process.execPath, ['--input-type=module', '--eval', SERVER_SCRIPT], {
        stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    });
    [fixture] = await once(serverProcess, 'message');

    Config.SERVER_URL = fixture.serverUrl;
    notifee.getInitialNotification.mockResolvedValue(null);
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index');
    const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'Rekan');
    App = getComponent();
});

beforeEach(() => renderAsync(<App />));

afterEach(async () => {
    useSessionStore.setState({ session: null });
    await AsyncStorage.clear();
});

afterAll(async () => {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
});

test('signs in to Home', async () => {
    await signIn();
    expect(screen.getByRole('heading', { name: /Eka/ })).toBeOnTheScreen();
});

test('opens the screen of a pressed notification', async () => {
    await signIn();
    const notification = { id: 'notification-1', data: { json: JSON.stringify({ refType: 'member' }) } };
    const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
    await act(() => handleEvent({ type: EventType.PRESS, detail: { notification } }));
    expect(await screen.findByText('To change these details, ask HR.')).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
    test("shows the wheel's choice in its field", async () => {
        await openLeaveForm();
        await pressButton(/^Leave type: /);
        await fireEventAsync(screen.UNSAFE_getByType(Picker), 'valueChange', fixture.sickLeave.id);
        await pressButton('Done');
        expect(screen.getByLabelText(`Leave type: ${fixture.sickLeave.name}`)).toBeOnTheScreen();
    });
}

if (Platform.OS === 'android') {
    test('closes a sheet, and not the screen under it, on the back button', async () => {
        await openLeaveForm();
        await pressButton(/^Attachment: /);
        await screen.findByRole('heading', { name: 'Attachment' });
        await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
        expect(screen.queryByRole('heading', { name: 'Attachment' })).toBeNull();
        expect(screen.getByText('Start date')).toBeOnTheScreen();
    });
}

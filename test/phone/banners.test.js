import { PushGateway } from '../../src/device/PushGateway';
import { startBanners } from '../../src/services/banner.service';
import { installDevice } from '../../src/services/device.service';
import { showToast } from '../../src/services/toast.service';

jest.mock('../../src/services/toast.service');

const NOTIFICATION = { id: 'notification-1', text: 'Your leave request was approved.', refType: 'request' };

class TestGateway extends PushGateway {
    register = jest.fn(async () => {});
    unregister = jest.fn(async () => {});

    onMessage(listener) {
        this.emit = listener;
        return () => {};
    }
}

const startWithPermission = isPermitted => {
    const device = {
        pushGateway: new TestGateway(),
        notifications: { requestPermission: async () => isPermitted, show: jest.fn(async () => {}) },
    };
    const onOpen = jest.fn();
    installDevice(device);
    return { ...device, onOpen, stop: startBanners({ token: 'token' }, onOpen) };
};

test("a gateway's message is shown as a system notification that carries its record", async () => {
    const { pushGateway, notifications } = startWithPermission(true);
    await pushGateway.emit(NOTIFICATION);
    expect(notifications.show).toHaveBeenCalledWith({
        id: NOTIFICATION.id,
        text: NOTIFICATION.text,
        data: NOTIFICATION,
    });
});

test('without permission the message is a toast that opens its record', async () => {
    const { pushGateway, onOpen } = startWithPermission(false);
    await pushGateway.emit(NOTIFICATION);
    showToast.mock.lastCall[1].onPress();
    expect(onOpen).toHaveBeenCalledWith(NOTIFICATION);
});

test('stopping unregisters the gateway', () => {
    const { pushGateway, stop } = startWithPermission(true);
    stop();
    expect(pushGateway.unregister).toHaveBeenCalledTimes(1);
});

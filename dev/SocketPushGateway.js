import { PushGateway } from '../src/device/PushGateway';
import { addStreamNotificationListener } from '../src/services/notificationFeed.service';

/** Stands in for a push service by emitting the notifications that arrive on the event stream. */
export class SocketPushGateway extends PushGateway {
    listeners = new Set();

    async register() {
        this.removeStreamListener = addStreamNotificationListener(notification =>
            this.listeners.forEach(listener => listener(notification)),
        );
    }

    onMessage(listener) {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }

    async unregister() {
        this.removeStreamListener?.();
    }
}

/**
 * Delivers a member's notifications to this phone. Rekan uses no push vendor, so a build has a gateway only
 * if its entry point hands one in; without one, notifications appear as toasts while the app is open.
 */
export class PushGateway {
    /** Starts delivery for `session` ({serverUrl, token, memberId}). */
    async register(_session) {
        throw new Error(`${this.constructor.name} must implement register(session)`);
    }

    /** Calls `listener` with each Notification, as GET /notifications returns it. Returns its remover. */
    onMessage(_listener) {
        throw new Error(`${this.constructor.name} must implement onMessage(listener)`);
    }

    async unregister() {
        throw new Error(`${this.constructor.name} must implement unregister()`);
    }
}

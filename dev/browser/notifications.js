const pressListeners = new Set();
const timers = [];

const show = async ({ id, text, data }) => {
    const notification = new Notification('Rekan', { tag: id, body: text });
    notification.onclick = () => pressListeners.forEach(listener => listener(data));
};

const cancelAll = async () => timers.splice(0).forEach(timer => clearTimeout(timer));

export const notifications = {
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    show,
    cancelAll,
    async replaceScheduled(reminders) {
        await cancelAll();
        timers.push(...reminders.map(reminder => setTimeout(show, reminder.at - Date.now(), reminder)));
    },
    addPressListener(listener) {
        pressListeners.add(listener);
        return () => {
            pressListeners.delete(listener);
        };
    },
};

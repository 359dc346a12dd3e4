import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getDevice } from '../services/device.service';
import { showErrorToast } from '../services/toast.service';
import { usePreferenceStore } from '../store/preferenceStore';
import { planClockReminders } from '../utils/clockReminders';
import { useClockState } from './useClockState';
import { useHome } from './useHome';

/** Keeps the phone's scheduled reminders in step with the member's schedule, leave and today's record. */
export const useClockReminders = () => {
    const { t } = useTranslation();
    const home = useHome();
    const clockState = useClockState();
    const isEnabled = usePreferenceStore(state => state.clockRemindersEnabled);
    const scheduledReminders = useRef(null);

    useEffect(() => {
        const plan = isEnabled ? planClockReminders(home, clockState, clockState.now) : [];
        const reminders = plan.map(({ id, at, intent }) => ({
            id,
            at,
            text: t(`attendance.reminder.${intent}`),
            data: { refType: 'clock_reminder' },
        }));
        // The system may deliver a reminder late, so one that has merely fallen due is not a change.
        const stillScheduled = scheduledReminders.current?.filter(({ at }) => at > clockState.now);
        if (!isEqual(reminders, stillScheduled)) {
            scheduledReminders.current = reminders;
            getDevice().notifications.replaceScheduled(reminders).catch(showErrorToast);
        }
    }, [isEnabled, home, clockState, t]);
};

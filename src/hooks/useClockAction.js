import { evaluatePosition } from '@rekan/rules/distance';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { submitTap } from '../services/clock.service';
import { getDevice } from '../services/device.service';
import { showToast } from '../services/toast.service';
import { useSession } from '../store/sessionStore';
import { DeviceError } from '../utils/errors';
import { useFormat } from './useFormat';
import { useHome } from './useHome';

/** Returns {run, isRunning, error, distanceM} for the next tap of `clockState`. */
export const useClockAction = ({ nextIntent: intent, radiusWaiver }) => {
    const { t, formatDistance } = useFormat();
    const session = useSession();
    const { schedule } = useHome();
    const [distanceM, setDistanceM] = useState(null);

    // The position never leaves this function: only the verdict is stored or sent.
    const requireInsideRadius = async () => {
        const result = evaluatePosition(await getDevice().location.readPosition(), schedule);
        setDistanceM(['inside', 'outside'].includes(result.verdict) ? result.distanceM : null);
        if (result.verdict !== 'inside') {
            const params = {
                distance: formatDistance(result.distanceM),
                radius: formatDistance(schedule.radiusM),
            };
            throw new DeviceError(`position_${result.verdict}`, params);
        }
    };

    const tap = async () => {
        const checksRadius = intent === 'in' && schedule.radiusM !== null && !radiusWaiver;
        if (checksRadius) {
            await requireInsideRadius();
        }
        const outcome = await submitTap(session, { intent, withinRadius: checksRadius ? true : null });
        if (outcome !== 'refused') {
            showToast(outcome === 'queued' ? t('attendance.tapQueued') : t(`attendance.clocked.${intent}`));
        }
    };

    const { mutate, isPending, error } = useMutation({ mutationFn: tap });
    return { run: () => mutate(), isRunning: isPending, error, distanceM };
};

import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { clockStorage, dismissRefusal, flushClockQueue } from '../../services/clock.service';
import { useSession } from '../../store/sessionStore';
import { Callout } from '../Callout';
import { Panel } from '../Panel';
import { PanelItem } from '../PanelItem';

/** The taps that the server refused, and unless `hidesWaiting`, those that it has not received. */
export const ClockQueueStatus = ({ hidesWaiting }) => {
    const { t, formatInstant } = useFormat();
    const session = useSession();
    const { taps = [], refusals = [] } = clockStorage.useValue() ?? {};
    const flush = useAction(() => flushClockQueue(session));
    return (
        <>
            {refusals.map(({ id, intent, deviceTime, message }) => (
                <Callout
                    key={id}
                    tone="danger"
                    title={t(`attendance.refused.${intent}`, { time: formatInstant(deviceTime) })}
                    text={message}
                    action={{
                        icon: 'close',
                        label: t('common.dismiss'),
                        onPress: () => dismissRefusal(session, id),
                    }}
                />
            ))}
            {!hidesWaiting && (
                <Panel
                    title={t('attendance.waiting')}
                    link={{
                        label: t(flush.isRunning ? 'attendance.sending' : 'attendance.sendNow'),
                        onPress: flush.run,
                    }}
                >
                    {taps.map(({ id, intent, deviceTime }) => (
                        <PanelItem
                            key={id}
                            icon="cloud-upload-outline"
                            title={t(`attendance.clock.${intent}`)}
                            detail={formatInstant(deviceTime)}
                        />
                    ))}
                </Panel>
            )}
        </>
    );
};

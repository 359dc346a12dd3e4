import { MINUTE_MS, toWallClock } from '@rekan/rules/timeZones';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ClockQueueStatus } from '../../components/attendance/ClockQueueStatus';
import { OfficePanel } from '../../components/attendance/OfficePanel';
import { TodayPanel } from '../../components/attendance/TodayPanel';
import { Callout } from '../../components/Callout';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Page } from '../../components/Page';
import { useClockAction } from '../../hooks/useClockAction';
import { useClockState } from '../../hooks/useClockState';
import { useDialog } from '../../hooks/useDialog';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../theme/metrics';
import { describeError } from '../../utils/errors';

const TickingClock = () => {
    const { formatDate } = useFormat();
    const { date, time, seconds } = toWallClock(useNow(1000), useHome().schedule.timeZone);
    return (
        <View style={styles.clock}>
            <AppText
                variant="clock"
                align="center"
                maxFontSizeMultiplier={1.2}
            >{`${time}:${seconds}`}</AppText>
            <AppText tone="muted" align="center">
                {formatDate(date, 'EEEE, d MMMM yyyy')}
            </AppText>
        </View>
    );
};

export const ClockScreen = () => {
    const { t, formatTime } = useFormat();
    const clockState = useClockState();
    const { shift, record, nextIntent, radiusWaiver } = clockState;
    const tap = useClockAction(clockState);
    const earlyClockOutDialog = useDialog();

    const getEarlyClockOutText = () => {
        const now = new Date();
        if (now < shift.endsAt) {
            return t('attendance.earlyText', { time: formatTime(shift.endsAt) });
        }
        // The button turns into Clock out under the finger, so a double tap would end the day.
        return now - new Date(record.clockIn) < MINUTE_MS ? t('attendance.justClockedInText') : null;
    };

    const handlePress = () => {
        const warningText = nextIntent === 'out' && getEarlyClockOutText();
        return warningText ? earlyClockOutDialog.open(warningText) : tap.run();
    };

    const footer = (
        <>
            {tap.error && <Callout tone="danger" text={describeError(tap.error)} />}
            <ActionButton
                label={t(`attendance.clock.${nextIntent ?? 'in'}`)}
                loading={tap.isRunning}
                disabled={!nextIntent}
                onPress={handlePress}
            />
        </>
    );

    return (
        <Page footer={footer} footerNote={!nextIntent && t('attendance.dayComplete')}>
            <TickingClock />
            <OfflineBanner text={t('attendance.offlineText')} />
            <ClockQueueStatus hidesWaiting={tap.isRunning} />
            <TodayPanel clockState={clockState} />
            <OfficePanel distanceM={tap.distanceM} radiusWaiver={radiusWaiver} />
            <ConfirmDialog
                dialog={earlyClockOutDialog}
                tone="accent"
                title={t('attendance.earlyQuestion')}
                text={earlyClockOutDialog.subject}
                confirmLabel={t('attendance.clock.out')}
                onConfirm={tap.run}
            />
        </Page>
    );
};

const styles = StyleSheet.create({
    clock: { paddingVertical: SPACING.sm },
});

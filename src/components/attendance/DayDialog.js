import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../hooks/useFormat';
import { useHome, useIsHrAdmin, useToday } from '../../hooks/useHome';
import { ActionButton } from '../ActionButton';
import { BottomDialog } from '../BottomDialog';
import { FactPanel } from '../FactPanel';

const listFacts = (record, { t, formatTime, formatDuration }) => [
    [t('common.status'), record ? t(`common.statuses.${record.status}`) : t('attendance.noRecord')],
    [t('attendance.timeIn'), record?.clockIn && formatTime(record.clockIn, record.timeZone)],
    [
        t('attendance.timeOut'),
        record?.clockOut
            ? formatTime(record.clockOut, record.timeZone)
            : record?.missingClockOut && t('attendance.missingClockOut'),
    ],
    [t('attendance.lateBy'), record?.lateMinutes && formatDuration(record.lateMinutes)],
    [t('attendance.awayFromOffice'), record?.radiusWaiver && t(`requests.types.${record.radiusWaiver}`)],
    [t('attendance.corrected'), record?.correctionReason],
];

/** One day's `record`. HR can correct that of `member`; without a member it is the user's own, who can ask for a fix. */
export const DayDialog = ({ date, record, member, onClose }) => {
    const format = useFormat();
    const { t, formatDate, formatTime } = format;
    const navigation = useNavigation();
    const { org } = useHome();
    const isHrAdmin = useIsHrAdmin();
    const hasBegun = date <= useToday();

    const openScreen = (screen, params) => {
        onClose();
        navigation.navigate(screen, params);
    };
    const [clockIn, clockOut] = [record?.clockIn, record?.clockOut].map(time =>
        time ? formatTime(time, record.timeZone) : null,
    );
    const footer = member
        ? isHrAdmin && (
              <ActionButton
                  label={t('attendance.correct')}
                  onPress={() => openScreen('Correction', { member, date, clockIn, clockOut })}
              />
          )
        : !org.disabledRequestTypes.includes('attendance_fix') && (
              <ActionButton
                  kind="secondary"
                  label={t(record?.missingClockOut ? 'attendance.forgotClockOut' : 'attendance.requestFix')}
                  onPress={() => openScreen('RequestForm', { type: 'attendance_fix', values: { date } })}
              />
          );

    return (
        <BottomDialog
            flush
            title={formatDate(date, 'EEEE, d MMMM yyyy')}
            footer={hasBegun && footer}
            onClose={onClose}
        >
            <FactPanel facts={listFacts(record, format)} />
        </BottomDialog>
    );
};

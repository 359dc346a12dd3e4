import { getMonthRange, getWeekday, listDates } from '@rekan/rules/dates';
import { isWorkingDay } from '@rekan/rules/schedule';
import { WEEKDAYS } from '@rekan/rules/schemas/organization';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { useHome } from '../hooks/useHome';
import { SPACING, TOUCH_TARGET } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { MonthStepper } from './PeriodStepper';

const DAY_SIZE = 34;
const CELL_PERCENT = 14.28;

const DayCell = ({ date, mark, outlined, isFirst, onPress }) => {
    const colors = useColors();
    const { formatDate } = useFormat();
    const { schedule } = useHome();
    const defaultTone = isWorkingDay(schedule, date) ? 'text' : 'muted';
    const offsetStyle = isFirst && { marginLeft: `${(getWeekday(date) - 1) * CELL_PERCENT}%` };
    return (
        <Pressable
            role="button"
            aria-label={[formatDate(date, 'd MMMM'), mark?.label].filter(Boolean).join(', ')}
            onPress={() => onPress(date)}
            style={({ pressed }) => [styles.cell, offsetStyle, pressed && styles.pressed]}
        >
            <View
                style={[
                    styles.day,
                    mark && { backgroundColor: colors[`${mark.tone}Soft`] },
                    outlined && [styles.outlined, { borderColor: colors.accent }],
                ]}
            >
                <AppText
                    variant={mark ? 'label' : 'detail'}
                    tone={mark?.tone ?? defaultTone}
                    maxFontSizeMultiplier={1.3}
                >
                    {Number(date.slice(8))}
                </AppText>
            </View>
        </Pressable>
    );
};

/** A month's grid under its stepper. `getMark(date)` returns {tone, label} for a date that stands out. */
export const MonthCalendar = ({ month, outlinedDate, getMark, onMonthChange, onDatePress }) => {
    const { formatWeekday } = useFormat();
    const { startDate, endDate } = getMonthRange(month);
    return (
        <View style={styles.calendar}>
            <MonthStepper month={month} onChange={onMonthChange} />
            <View style={styles.grid}>
                {WEEKDAYS.map(weekday => (
                    <AppText
                        key={weekday}
                        aria-hidden
                        variant="caption"
                        tone="muted"
                        align="center"
                        maxFontSizeMultiplier={1.2}
                        style={styles.weekday}
                    >
                        {formatWeekday(weekday)}
                    </AppText>
                ))}
                {listDates(startDate, endDate).map(date => (
                    <DayCell
                        key={date}
                        date={date}
                        mark={getMark(date)}
                        outlined={date === outlinedDate}
                        isFirst={date === startDate}
                        onPress={onDatePress}
                    />
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    calendar: { padding: SPACING.xs },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    weekday: { width: `${CELL_PERCENT}%`, paddingVertical: SPACING.xs },
    cell: { width: `${CELL_PERCENT}%`, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
    pressed: { opacity: 0.5 },
    day: {
        width: DAY_SIZE,
        height: DAY_SIZE,
        borderRadius: DAY_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    outlined: { borderWidth: 1.5 },
});

import { maxBy, sumBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { AppText } from '../AppText';

const PLOT_HEIGHT = 112;
const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 24;
const GRID_LINE_YS = [0.5, PLOT_HEIGHT / 2, PLOT_HEIGHT - 0.5];

// Stacked from the bottom. Late is lighter, since the warning and danger colours are equally dark.
const SERIES = [
    { field: 'onTime', tone: 'success', opacity: 1 },
    { field: 'late', tone: 'warning', opacity: 0.65 },
    { field: 'onLeave', tone: 'outline', opacity: 1 },
    { field: 'absent', tone: 'danger', opacity: 1 },
];

const sumSeries = (day, series) => sumBy(series, ({ field }) => day[field]);

/** Returns one SVG path for all bars of a series, so that a year of days is still four native views. */
const buildSeriesPath = (days, seriesIndex, plotWidth, maxCount) => {
    const slotWidth = plotWidth / days.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
    const getStackY = (day, seriesCount) =>
        PLOT_HEIGHT * (1 - sumSeries(day, SERIES.slice(0, seriesCount)) / maxCount);
    return days
        .map((day, dayIndex) => {
            const x = (dayIndex + 0.5) * slotWidth - barWidth / 2;
            return `M${x} ${getStackY(day, seriesIndex)}h${barWidth}V${getStackY(day, seriesIndex + 1)}H${x}Z`;
        })
        .join('');
};

/** Stacked bars of the people on time, late, on leave and absent on each of `days`. */
export const TrendChart = ({ days }) => {
    const { t, formatDate, formatDateRange, formatNumber } = useFormat();
    const colors = useColors();
    const [plotWidth, setPlotWidth] = useState(0);
    const maxCount = Math.max(...days.map(day => sumSeries(day, SERIES)));
    if (maxCount === 0) {
        return <AppText tone="muted">{t('reports.noRecords')}</AppText>;
    }

    const [startDate, endDate] = [days[0].date, days.at(-1).date];
    const formatTotal = field => formatNumber(sumBy(days, day => day[field]));
    const describeTotal = ({ field }) => `${t(`reports.series.${field}`)} ${formatTotal(field)}`;
    const worstDay = maxBy(days, ({ absent }) => absent);
    const sentences = [
        t('reports.chartLabel', {
            dates: formatDateRange({ startDate, endDate }),
            totals: SERIES.map(describeTotal).join(', '),
        }),
        worstDay.absent > 0 && t('reports.mostAbsences', { date: formatDate(worstDay.date) }),
    ];
    const renderCaption = text => (
        <AppText variant="caption" tone="muted">
            {text}
        </AppText>
    );

    return (
        <View accessible role="img" aria-label={sentences.filter(Boolean).join(' ')} style={styles.chart}>
            {renderCaption(t('people.count', { count: maxCount }))}
            <View onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
                <Svg width={plotWidth} height={PLOT_HEIGHT}>
                    {GRID_LINE_YS.map(y => (
                        <Line key={y} x1={0} x2={plotWidth} y1={y} y2={y} stroke={colors.divider} />
                    ))}
                    {SERIES.map(({ field, tone, opacity }, index) => (
                        <Path
                            key={field}
                            d={buildSeriesPath(days, index, plotWidth, maxCount)}
                            fill={colors[tone]}
                            fillOpacity={opacity}
                        />
                    ))}
                </Svg>
            </View>
            <View style={styles.axis}>
                {renderCaption(formatDate(startDate, 'd MMM'))}
                {renderCaption(formatDate(endDate, 'd MMM'))}
            </View>
            <View style={styles.legend}>
                {SERIES.map(series => (
                    <View key={series.field} style={styles.legendEntry}>
                        <View
                            style={[
                                styles.swatch,
                                { backgroundColor: colors[series.tone], opacity: series.opacity },
                            ]}
                        />
                        <View style={styles.legendTexts}>
                            {renderCaption(t(`reports.series.${series.field}`))}
                            <AppText variant="value">{formatTotal(series.field)}</AppText>
                        </View>
                    </View>
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    chart: { gap: SPACING.xs },
    axis: { flexDirection: 'row', justifyContent: 'space-between' },
    legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, marginTop: SPACING.sm },
    legendEntry: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        width: '50%',
        paddingRight: SPACING.sm,
    },
    legendTexts: { flex: 1 },
    swatch: { width: 10, height: 10, borderRadius: 2 },
});

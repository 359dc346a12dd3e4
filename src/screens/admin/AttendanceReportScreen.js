import { getCutOffRange } from '@rekan/rules/reportRanges';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { Panel } from '../../components/Panel';
import { PanelBody } from '../../components/PanelBody';
import { PanelItem } from '../../components/PanelItem';
import { QueryView } from '../../components/QueryState';
import { AttendanceFiguresDialog } from '../../components/reports/AttendanceFiguresDialog';
import { RangeControl } from '../../components/reports/RangeControl';
import { ReportPage } from '../../components/reports/ReportPage';
import { TrendChart } from '../../components/reports/TrendChart';
import { SectionTitle } from '../../components/SectionTitle';
import { useDialog } from '../../hooks/useDialog';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useHome';
import { useServerData } from '../../hooks/useServerData';
import { queryReport } from '../../services/spreadsheet.service';
import { joinDetails } from '../../utils/text';

export const AttendanceReportScreen = () => {
    const { t, formatNumber } = useFormat();
    const today = useToday();
    const [filters, setFilters] = useState(getCutOffRange(today, 1));
    const trend = useServerData(queryReport('attendance-trend', filters));
    const dialog = useDialog();
    const { from, to } = filters;

    const describeCount = (status, count) =>
        count > 0 && `${t(`common.statuses.${status}`)} ${formatNumber(count)}`.replace(/ /g, '\u00a0');

    const renderRow = row => {
        const detail = joinDetails(
            describeCount('present', row.daysPresent),
            describeCount('late', row.daysLate),
            describeCount('absent', row.daysAbsent),
            describeCount(
                'on_leave',
                sumBy(row.leave, ({ days }) => days),
            ),
        );
        return (
            <PanelItem
                title={row.name}
                detail={detail || t('reports.noAttendance')}
                onPress={() => dialog.open(row)}
            />
        );
    };

    return (
        <ReportPage
            name="attendance"
            filters={filters}
            onChangeFilters={setFilters}
            periodControl={
                <RangeControl range={{ from, to }} onChange={range => setFilters({ ...filters, ...range })} />
            }
            header={
                <>
                    <Panel title={t('reports.trend')}>
                        <PanelBody>
                            <QueryView query={trend}>{({ days }) => <TrendChart days={days} />}</QueryView>
                        </PanelBody>
                    </Panel>
                    <SectionTitle title={t('reports.daysPerPerson')} />
                </>
            }
            renderItem={renderRow}
        >
            {dialog.isOpen && (
                <AttendanceFiguresDialog
                    row={dialog.subject}
                    date={to < today ? to : today}
                    onClose={dialog.close}
                />
            )}
        </ReportPage>
    );
};

import { BOARD_STATUSES } from '@rekan/rules/attendance';
import { useState } from 'react';
import { BoardFigures } from '../../components/attendance/BoardFigures';
import { ChipRow } from '../../components/ChipButton';
import { StatusFilterChip } from '../../components/FilterChip';
import { LinkItem } from '../../components/LinkItem';
import { ListPage } from '../../components/ListPage';
import { Panel } from '../../components/Panel';
import { useFormat } from '../../hooks/useFormat';
import { usePagedList } from '../../hooks/usePagedList';
import { queryTodayBoard } from '../../services/attendanceRecord.service';
import { joinDetails } from '../../utils/text';

export const TodayBoardScreen = () => {
    const { t, formatClockTimes } = useFormat();
    const [status, setStatus] = useState(null);
    const list = usePagedList(queryTodayBoard({ status }));

    const renderPerson = person => (
        <LinkItem
            personName={person.name}
            title={person.name}
            detail={joinDetails(formatClockTimes(person), person.position)}
            status={person.status}
            screen="AttendanceMonth"
            params={{ member: { id: person.id, name: person.name }, date: person.date }}
        />
    );

    return (
        <ListPage
            list={list}
            toolbar={
                <ChipRow>
                    <StatusFilterChip values={BOARD_STATUSES} value={status} onChange={setStatus} />
                </ChipRow>
            }
            header={
                <Panel>
                    <BoardFigures counts={list.firstPage?.counts} />
                </Panel>
            }
            renderItem={renderPerson}
            empty={{
                icon: 'account-clock-outline',
                title: t('people.noMatch'),
                text: t('common.changeFilters'),
            }}
        />
    );
};

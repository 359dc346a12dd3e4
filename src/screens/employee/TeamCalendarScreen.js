import { getMonth } from '@rekan/rules/dates';
import { useState } from 'react';
import { MonthCalendar } from '../../components/MonthCalendar';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { AwayPanel } from '../../components/people/AwayPanel';
import { QueryView, RefreshFailure } from '../../components/QueryState';
import { SectionTitle } from '../../components/SectionTitle';
import { StateMessage } from '../../components/StateMessage';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useHome';
import { useWholeList } from '../../hooks/usePagedList';
import { queryTeamCalendar } from '../../services/people.service';

export const TeamCalendarScreen = () => {
    const { t, formatDate } = useFormat();
    const today = useToday();
    const [month, setMonth] = useState(getMonth(today));
    const [selectedDate, setSelectedDate] = useState(null);
    const list = useWholeList(queryTeamCalendar(month));

    const listAwayOn = date => list.items.filter(person => person.dates.includes(date));
    const getMark = date =>
        listAwayOn(date).length > 0 && {
            tone: 'warning',
            label: t('people.awayCount', { number: listAwayOn(date).length }),
        };
    const changeMonth = newMonth => {
        setMonth(newMonth);
        setSelectedDate(null);
    };
    const people = selectedDate ? listAwayOn(selectedDate) : list.items;

    return (
        <Page>
            <Panel>
                <MonthCalendar
                    month={month}
                    outlinedDate={selectedDate ?? today}
                    getMark={getMark}
                    onMonthChange={changeMonth}
                    onDatePress={setSelectedDate}
                />
            </Panel>
            <SectionTitle
                title={
                    selectedDate
                        ? t('people.awayOn', { date: formatDate(selectedDate, 'd MMMM') })
                        : t('people.awayThisMonth')
                }
                link={selectedDate && { label: t('people.wholeMonth'), onPress: () => setSelectedDate(null) }}
            />
            <RefreshFailure query={list} />
            <QueryView query={list}>
                {() =>
                    people.length > 0 ? (
                        <AwayPanel people={people} />
                    ) : (
                        <StateMessage
                            icon="calendar-account-outline"
                            title={t('people.nobodyAway')}
                            text={t('people.teamDefinition')}
                        />
                    )
                }
            </QueryView>
        </Page>
    );
};

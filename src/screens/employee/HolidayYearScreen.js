import { getYear } from '@rekan/rules/dates';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconAction } from '../../components/IconAction';
import { ListPage } from '../../components/ListPage';
import { HolidaySuggestions, NewHolidayButton } from '../../components/organization/HolidayAdmin';
import { PanelItem } from '../../components/PanelItem';
import { YearStepper } from '../../components/PeriodStepper';
import { useDialog } from '../../hooks/useDialog';
import { useFormat } from '../../hooks/useFormat';
import { useIsHrAdmin, useToday } from '../../hooks/useHome';
import { usePagedList } from '../../hooks/usePagedList';
import { deleteHoliday, queryHolidays } from '../../services/organization.service';

export const HolidayYearScreen = ({ route }) => {
    const { t, formatDate } = useFormat();
    const isHrAdmin = useIsHrAdmin();
    const today = useToday();
    const [year, setYear] = useState(route.params.year ?? getYear(today));
    const deletionDialog = useDialog();

    const renderHoliday = holiday => (
        <PanelItem
            title={holiday.name}
            detail={formatDate(holiday.date, 'EEEE, d MMMM')}
            tone={holiday.date < today ? 'muted' : 'text'}
            trailing={
                isHrAdmin && (
                    <IconAction
                        icon="trash-can-outline"
                        tone="muted"
                        label={t('holidays.deleteNamed', { name: holiday.name })}
                        onPress={() => deletionDialog.open(holiday)}
                    />
                )
            }
        />
    );

    return (
        <ListPage
            list={usePagedList(queryHolidays(year))}
            toolbar={<YearStepper year={year} onChange={setYear} />}
            header={isHrAdmin && <HolidaySuggestions year={year} />}
            renderItem={renderHoliday}
            empty={{
                icon: 'flag-outline',
                title: t('holidays.empty', { year }),
                text: t('holidays.emptyText'),
            }}
            footer={isHrAdmin && <NewHolidayButton year={year} />}
        >
            <ConfirmDialog
                dialog={deletionDialog}
                title={t('holidays.deleteQuestion', { name: deletionDialog.subject?.name })}
                text={t('holidays.deleteText')}
                confirmLabel={t('common.delete')}
                onConfirm={({ id }) => deleteHoliday(id)}
            />
        </ListPage>
    );
};

import { holidaySchema } from '@rekan/rules/schemas/organization';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useServerData } from '../../hooks/useServerData';
import {
    addBundledHolidays,
    addHoliday,
    queryAdminOverview,
    queryBundledHolidays,
} from '../../services/organization.service';
import { ActionButton } from '../ActionButton';
import { Callout } from '../Callout';
import { FormDate } from '../form/FormDate';
import { FormDialog } from '../form/FormDialog';
import { FormInput } from '../form/FormInput';
import { Panel } from '../Panel';
import { PanelItem } from '../PanelItem';

/** Offers Indonesia's dates of `year` that are not in the list, and warns of a year that has none. */
export const HolidaySuggestions = ({ year }) => {
    const { t } = useTranslation();
    const missingHolidays = useServerData(queryBundledHolidays(year)).data?.items ?? [];
    const emptyYear = useServerData(queryAdminOverview()).data?.yearWithoutHolidays;
    const adding = useAction(kind => addBundledHolidays({ year, kind }), {
        successText: t('holidays.added'),
    });
    const offers = ['national', 'collective']
        .map(kind => ({ kind, count: missingHolidays.filter(holiday => holiday.kind === kind).length }))
        .filter(({ count }) => count > 0);
    return (
        <>
            {emptyYear && <Callout tone="warning" text={t('holidays.yearMissing', { year: emptyYear })} />}
            <Panel>
                {offers.map(({ kind, count }) => (
                    <PanelItem
                        key={kind}
                        icon="calendar-plus-outline"
                        tone="accent"
                        title={t(`holidays.addBundled.${kind}`)}
                        detail={t('holidays.bundledHint', { count })}
                        onPress={() => adding.run(kind)}
                    />
                ))}
            </Panel>
        </>
    );
};

export const NewHolidayButton = ({ year }) => {
    const { t } = useTranslation();
    const dialog = useDialog();
    return (
        <>
            <ActionButton icon="plus" label={t('holidays.add')} onPress={dialog.open} />
            <FormDialog
                dialog={dialog}
                title={t('holidays.add')}
                text={t('holidays.addText')}
                submitLabel={t('common.save')}
                schema={holidaySchema}
                defaultValues={{ date: null, name: '' }}
                submit={addHoliday}
                successText={t('holidays.added')}
            >
                <FormDate name="date" label={t('common.date')} initialValue={`${year}-01-01`} />
                <FormInput name="name" label={t('common.name')} />
            </FormDialog>
        </>
    );
};

import { useTranslation } from 'react-i18next';
import { useHome } from '../../hooks/useHome';
import { useWholeList } from '../../hooks/usePagedList';
import { queryWorkplaces } from '../../services/organization.service';
import { queryDepartments } from '../../services/people.service';
import { OptionChip } from '../FilterChip';

/** Chips for the `filters` {department, workplaceId}. A filter that has nothing to choose from is left out. */
export const MemberFilterChips = ({ filters, onChange }) => {
    const { t } = useTranslation();
    const { org } = useHome();
    const departments = useWholeList(queryDepartments()).items;
    const workplaces = useWholeList(queryWorkplaces()).items;
    const offices = [{ id: org.id, name: t('org.mainOffice') }, ...workplaces];
    return (
        <>
            {departments.length > 0 && (
                <OptionChip
                    label={t('people.department')}
                    options={departments.map(({ department }) => ({ value: department, label: department }))}
                    value={filters.department}
                    onChange={department => onChange({ ...filters, department })}
                />
            )}
            {workplaces.length > 0 && (
                <OptionChip
                    label={t('people.workplace')}
                    options={offices.map(({ id, name }) => ({ value: id, label: name }))}
                    value={filters.workplaceId}
                    onChange={workplaceId => onChange({ ...filters, workplaceId })}
                />
            )}
        </>
    );
};

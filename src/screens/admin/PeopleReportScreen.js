import { useState } from 'react';
import { LinkItem } from '../../components/LinkItem';
import { ReportPage } from '../../components/reports/ReportPage';
import { joinDetails } from '../../utils/text';

const renderRow = ({ id, name, employeeNo, position, department, email, active }) => (
    <LinkItem
        title={name}
        detail={joinDetails(employeeNo, position, department) || email}
        status={active ? undefined : 'inactive'}
        screen="MemberDetail"
        params={{ id }}
    />
);

export const PeopleReportScreen = () => {
    const [filters, setFilters] = useState({});
    return <ReportPage name="people" filters={filters} onChangeFilters={setFilters} renderItem={renderRow} />;
};

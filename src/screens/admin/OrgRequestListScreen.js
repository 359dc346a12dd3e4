import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/ChipButton';
import { StatusFilterChip } from '../../components/FilterChip';
import { ListPage } from '../../components/ListPage';
import { PersonFilterChip } from '../../components/people/PersonFilterChip';
import { RequestItem } from '../../components/requests/RequestItem';
import { RequestTypeFilterChip } from '../../components/requests/RequestTypeFilterChip';
import { usePagedList } from '../../hooks/usePagedList';
import { queryOrgRequests } from '../../services/request.service';

const STATUS_FILTERS = ['pending', 'overdue', 'approved', 'rejected', 'withdrawn'];

export const OrgRequestListScreen = ({ route, navigation }) => {
    const { t } = useTranslation();
    const [type, setType] = useState(null);
    const [status, setStatus] = useState(route.params.status ?? null);
    const [member, setMember] = useState(null);
    const statusFilter = status === 'overdue' ? { overdue: true } : { status };
    return (
        <ListPage
            list={usePagedList(queryOrgRequests({ type, memberId: member?.id, ...statusFilter }))}
            toolbar={
                <ChipRow>
                    <StatusFilterChip values={STATUS_FILTERS} value={status} onChange={setStatus} />
                    <RequestTypeFilterChip value={type} onChange={setType} />
                    <PersonFilterChip person={member} onChange={setMember} />
                </ChipRow>
            }
            renderItem={request => (
                <RequestItem
                    request={request}
                    onPress={() => navigation.navigate('RequestDetail', { id: request.id })}
                />
            )}
            empty={{
                icon: 'text-box-multiple-outline',
                title: t('requests.empty'),
                text: t(type || status || member ? 'common.changeFilters' : 'admin.noRequestsText'),
            }}
        />
    );
};

import { MEMBER_STATUSES } from '@rekan/rules/schemas/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ChipRow } from '../../components/ChipButton';
import { ConfirmItem } from '../../components/ConfirmItem';
import { FilterChip } from '../../components/FilterChip';
import { LinkItem } from '../../components/LinkItem';
import { ListPage } from '../../components/ListPage';
import { Panel } from '../../components/Panel';
import { SearchBox } from '../../components/SearchBox';
import { usePagedList } from '../../hooks/usePagedList';
import { useServerData } from '../../hooks/useServerData';
import { queryAdminOverview } from '../../services/organization.service';
import { inviteEveryone, queryMembers } from '../../services/people.service';
import { getMemberStatus } from '../../utils/memberStatus';
import { joinDetails } from '../../utils/text';

const renderMember = member => {
    const status = getMemberStatus(member);
    return (
        <LinkItem
            personName={member.name}
            title={member.name}
            detail={joinDetails(member.position, member.department) || member.email}
            status={status}
            screen="MemberDetail"
            params={{ id: member.id }}
        />
    );
};

const BulkInvitePanel = () => {
    const { t } = useTranslation();
    const count = useServerData(queryAdminOverview()).data?.uninvitedMemberCount;
    return (
        <Panel>
            {count > 0 && (
                <ConfirmItem
                    icon="email-fast-outline"
                    tone="accent"
                    label={t('people.inviteEveryone')}
                    detail={t('people.count', { count })}
                    question={t('people.inviteEveryoneQuestion', { count })}
                    text={t('people.inviteEveryoneText')}
                    confirmLabel={t('people.sendInvites')}
                    successText={t('people.invitesSent')}
                    onConfirm={inviteEveryone}
                />
            )}
        </Panel>
    );
};

export const MemberListScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const [status, setStatus] = useState(null);
    return (
        <ListPage
            list={usePagedList(queryMembers({ search, status }))}
            toolbar={
                <>
                    <SearchBox label={t('people.search')} onSearch={setSearch} />
                    <ChipRow>
                        <FilterChip
                            label={t('common.status')}
                            values={MEMBER_STATUSES}
                            textPrefix="people.statusFilters"
                            value={status}
                            onChange={setStatus}
                        />
                    </ChipRow>
                </>
            }
            header={<BulkInvitePanel />}
            renderItem={renderMember}
            empty={{
                icon: 'account-search-outline',
                title: t('people.noMatch'),
                text: t('common.changeFilters'),
            }}
            footer={
                <ActionButton
                    icon="plus"
                    label={t('screens.Invite')}
                    onPress={() => navigation.navigate('Invite')}
                />
            }
        />
    );
};

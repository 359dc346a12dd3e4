import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmItem } from '../../components/ConfirmItem';
import { DetailPage } from '../../components/DetailPage';
import { Headline } from '../../components/Headline';
import { LinkItem } from '../../components/LinkItem';
import { Panel } from '../../components/Panel';
import { InviteCodeDialog } from '../../components/people/InviteCodeDialog';
import { ProfileFacts } from '../../components/people/ProfileFacts';
import { StatusChip } from '../../components/StatusChip';
import { useDialog } from '../../hooks/useDialog';
import { useServerData } from '../../hooks/useServerData';
import { inviteMember, queryMember, signMemberOut, updateMember } from '../../services/people.service';
import { getMemberStatus } from '../../utils/memberStatus';
import { joinDetails } from '../../utils/text';

const AccessPanel = ({ profile: { id, name, email, role, active, userId } }) => {
    const { t } = useTranslation();
    const codeDialog = useDialog();
    const describeAction = action => ({
        label: t(`people.${action}.label`),
        question: t(`people.${action}.question`, { name }),
        text: t(`people.${action}.text`),
    });
    return (
        <>
            <Panel>
                {active && !userId && (
                    <ConfirmItem
                        icon="email-fast-outline"
                        tone="accent"
                        {...describeAction('reinvite')}
                        onConfirm={() => inviteMember({ name, email, role })}
                        onSuccess={codeDialog.open}
                    />
                )}
                {active && userId && (
                    <ConfirmItem
                        icon="logout"
                        {...describeAction('signOut')}
                        successText={t('people.signOut.done')}
                        onConfirm={() => signMemberOut(id)}
                    />
                )}
                {active ? (
                    <ConfirmItem
                        icon="account-off-outline"
                        {...describeAction('deactivate')}
                        onConfirm={() => updateMember(id, { active: false })}
                    />
                ) : (
                    <ConfirmItem
                        icon="account-check-outline"
                        tone="accent"
                        {...describeAction('reactivate')}
                        onConfirm={() => updateMember(id, { active: true })}
                    />
                )}
            </Panel>
            {codeDialog.isOpen && <InviteCodeDialog invite={codeDialog.subject} onClose={codeDialog.close} />}
        </>
    );
};

const MemberContent = ({ profile }) => {
    const status = getMemberStatus(profile);
    const params = { member: { id: profile.id, name: profile.name } };
    return (
        <>
            <Headline title={profile.name} detail={joinDetails(profile.position, profile.department)}>
                {status && <StatusChip status={status} />}
            </Headline>
            <ProfileFacts profile={profile} />
            <Panel>
                <LinkItem icon="calendar-check-outline" screen="AttendanceMonth" params={params} />
                <LinkItem icon="umbrella-beach-outline" screen="LeaveBalances" params={params} />
                <LinkItem icon="file-document-plus-outline" screen="PayslipForm" params={params} />
                <LinkItem icon="hand-coin-outline" screen="FinancialEntryForm" params={params} />
                <LinkItem icon="history" screen="AuditLog" params={params} />
            </Panel>
            <AccessPanel profile={profile} />
        </>
    );
};

export const MemberDetailScreen = ({ route, navigation }) => {
    const { t } = useTranslation();
    return (
        <DetailPage
            query={useServerData(queryMember(route.params.id))}
            renderFooter={member => (
                <ActionButton
                    label={t('screens.MemberEdit')}
                    onPress={() => navigation.navigate('MemberEdit', { member })}
                />
            )}
        >
            {profile => <MemberContent profile={profile} />}
        </DetailPage>
    );
};

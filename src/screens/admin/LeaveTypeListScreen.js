import { ActionButton } from '../../components/ActionButton';
import { LinkItem } from '../../components/LinkItem';
import { ListPage } from '../../components/ListPage';
import { useFormat } from '../../hooks/useFormat';
import { usePagedList } from '../../hooks/usePagedList';
import { queryLeaveTypes } from '../../services/leave.service';
import { joinDetails } from '../../utils/text';

export const LeaveTypeListScreen = ({ navigation }) => {
    const { t, formatDays } = useFormat();
    const renderLeaveType = leaveType => (
        <LinkItem
            title={leaveType.name}
            detail={joinDetails(
                leaveType.requiresAttachment && t('leave.requiresAttachment'),
                leaveType.carryOverCap > 0 &&
                    t('leave.carriesOver', { days: formatDays(leaveType.carryOverCap) }),
            )}
            value={leaveType.annualQuota === null ? t('leave.noQuota') : formatDays(leaveType.annualQuota)}
            screen="LeaveTypeForm"
            params={{ leaveType }}
        />
    );
    return (
        <ListPage
            list={usePagedList(queryLeaveTypes())}
            renderItem={renderLeaveType}
            footer={
                <ActionButton
                    icon="plus"
                    label={t('screens.LeaveTypeForm')}
                    onPress={() => navigation.navigate('LeaveTypeForm')}
                />
            }
        />
    );
};

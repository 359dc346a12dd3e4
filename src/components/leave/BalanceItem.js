import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';
import { LinkItem } from '../LinkItem';

export const BalanceItem = ({
    balance: { memberId, leaveTypeId, year, name, quota, used, pending, remaining },
}) => {
    const { t, formatNumber, formatDays } = useFormat();
    const hasQuota = quota !== null;
    return (
        <LinkItem
            title={name}
            detail={joinDetails(
                hasQuota ? t('leave.ofQuota', { days: formatDays(quota) }) : t('leave.noQuota'),
                pending > 0 && t('leave.pendingCount', { number: formatNumber(pending) }),
            )}
            value={
                hasQuota
                    ? t('leave.leftCount', { number: formatNumber(remaining) })
                    : t('leave.usedCount', { number: formatNumber(used) })
            }
            screen="LeaveLedger"
            params={{ leaveTypeId, year, memberId }}
        />
    );
};

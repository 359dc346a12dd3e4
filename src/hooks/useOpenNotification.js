import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { markNotificationRead } from '../services/notificationFeed.service';
import { refreshServerData } from '../services/queryClient';

const DETAIL_SCREENS = {
    request: 'RequestDetail',
    payslip: 'PayslipDetail',
    financial_record: 'FinancialRecordDetail',
    bill: 'BillDetail',
    document: 'DocumentViewer',
    announcement: 'AnnouncementDetail',
    member: 'MyProfile',
    clock_reminder: 'Clock',
};

/** Returns the arguments of `navigate` that open the notification's record. */
const getDestination = ({ kind, refType, refId, params }) => {
    if (kind === 'payslip_retracted') {
        return ['PayslipList'];
    }
    switch (refType) {
        case 'attendance':
            return ['AttendanceMonth', { date: params.date }];
        case 'leave_balance':
            return ['LeaveLedger', { leaveTypeId: refId, year: params.year }];
        case 'deputy':
            return ['Tabs', { screen: 'Home' }, { pop: true }];
        default:
            // A newer server may send a kind that this version of the app has no screen for.
            return [DETAIL_SCREENS[refType] ?? 'NotificationList', { id: refId }];
    }
};

export const useOpenNotification = () => {
    const navigation = useNavigation();
    return useCallback(
        notification => {
            navigation.navigate(...getDestination(notification));
            if (notification.read === false) {
                // If this fails the notification stays unread, which needs no message.
                markNotificationRead(notification.id).then(refreshServerData, () => {});
            }
        },
        [navigation],
    );
};

import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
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
};

/** Returns the action that opens the notification's record. `navigate` would replace a record that is open. */
const createOpenAction = ({ kind, refType, refId, params }) => {
    if (kind === 'payslip_retracted') {
        return CommonActions.navigate('PayslipList');
    }
    switch (refType) {
        case 'attendance':
            return StackActions.push('AttendanceMonth', { date: params.date });
        case 'leave_balance':
            return StackActions.push('LeaveLedger', { leaveTypeId: refId, year: params.year });
        case 'deputy':
            return StackActions.popTo('Tabs', { screen: 'Home' });
        case 'member':
            return CommonActions.navigate('MyProfile');
        case 'clock_reminder':
            return CommonActions.navigate('Clock');
        default:
            // A newer server may send a kind that this version of the app has no screen for.
            return refType in DETAIL_SCREENS
                ? StackActions.push(DETAIL_SCREENS[refType], { id: refId })
                : CommonActions.navigate('NotificationList');
    }
};

export const useOpenNotification = () => {
    const navigation = useNavigation();
    return useCallback(
        notification => {
            navigation.dispatch(createOpenAction(notification));
            if (notification.read === false) {
                // If this fails the notification stays unread, which needs no message.
                markNotificationRead(notification.id).then(refreshServerData, () => {});
            }
        },
        [navigation],
    );
};

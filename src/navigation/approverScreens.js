import { BillDetailScreen } from '../screens/approver/BillDetailScreen';
import { BillListScreen } from '../screens/approver/BillListScreen';
import { DeputyScreen } from '../screens/approver/DeputyScreen';
import { TodayBoardScreen } from '../screens/approver/TodayBoardScreen';

export const APPROVER_SCREENS = {
    BillDetail: { component: BillDetailScreen },
    BillList: { component: BillListScreen },
    Deputy: { component: DeputyScreen },
    TodayBoard: { component: TodayBoardScreen },
};

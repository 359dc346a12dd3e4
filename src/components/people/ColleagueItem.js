import { joinDetails } from '../../utils/text';
import { PanelItem } from '../PanelItem';
import { StatusChip } from '../StatusChip';

export const ColleagueItem = ({ colleague: { name, position, department, away }, onPress }) => (
    <PanelItem
        personName={name}
        title={name}
        detail={joinDetails(position, department)}
        trailing={away ? <StatusChip status="away" /> : undefined}
        onPress={onPress}
    />
);

import { joinDetails } from '../../utils/text';
import { PanelItem } from '../PanelItem';

export const ColleagueItem = ({ colleague: { name, position, department, away }, onPress }) => (
    <PanelItem
        personName={name}
        title={name}
        detail={joinDetails(position, department)}
        status={away && 'away'}
        onPress={onPress}
    />
);

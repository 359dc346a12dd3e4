import { groupConsecutiveDates } from '@rekan/rules/dates';
import { useFormat } from '../../hooks/useFormat';
import { Panel } from '../Panel';
import { PanelItem } from '../PanelItem';

/** Lists `people` ({id, name, dates}) with the dates on which they are away. */
export const AwayPanel = ({ people = [], ...panelProps }) => {
    const { formatDateRange } = useFormat();
    return (
        <Panel {...panelProps}>
            {people.map(({ id, name, dates }) => (
                <PanelItem
                    key={id}
                    personName={name}
                    title={name}
                    detail={groupConsecutiveDates(dates).map(formatDateRange).join(', ')}
                />
            ))}
        </Panel>
    );
};

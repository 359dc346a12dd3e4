import { groupConsecutiveDates } from '@rekan/rules/dates';
import { uniq } from 'es-toolkit';
import { useFormat } from '../../hooks/useFormat';
import { Panel } from '../Panel';
import { PanelItem } from '../PanelItem';

/** Lists `people` ({id, name, dates}) with the dates on which they are away. */
export const AwayPanel = ({ people = [], ...panelProps }) => {
    const { formatDate } = useFormat();
    const formatRange = ({ startDate, endDate }) =>
        uniq([startDate, endDate])
            .map(date => formatDate(date, 'd\u00a0MMM'))
            .join('–');
    return (
        <Panel {...panelProps}>
            {people.map(({ id, name, dates }) => (
                <PanelItem
                    key={id}
                    personName={name}
                    title={name}
                    detail={groupConsecutiveDates(dates).map(formatRange).join(', ')}
                />
            ))}
        </Panel>
    );
};

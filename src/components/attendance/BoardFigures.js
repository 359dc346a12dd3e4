import { useFormat } from '../../hooks/useFormat';
import { Figures } from '../Figures';

const SHOWN_STATUSES = ['present', 'late', 'on_leave', 'not_in'];

/** The Today board's `counts`, which are undefined while they load. */
export const BoardFigures = ({ counts }) => {
    const { t, formatNumber } = useFormat();
    const figures = SHOWN_STATUSES.map(status => ({
        label: t(`common.statuses.${status}`),
        value: counts ? formatNumber(counts[status]) : '–',
        tone: status === 'late' && counts?.late ? 'warning' : undefined,
    }));
    return <Figures figures={figures} />;
};

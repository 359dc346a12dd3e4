import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { Figures } from '../Figures';
import { Panel } from '../Panel';
import { PanelItem } from '../PanelItem';

const COUNT_FIELDS = ['created', 'updated', 'unchanged'];

export const ImportSummary = ({ preview }) => {
    const { t, formatNumber, formatMoney } = useFormat();
    const { currency } = useHome().org;
    const figures = COUNT_FIELDS.map(field => ({
        label: t(`imports.counts.${field}`),
        value: formatNumber(preview[field]),
    }));
    return (
        <Panel>
            <Figures figures={figures} />
            {preview.totalNet !== undefined && (
                <PanelItem title={t('imports.totalNet')} value={formatMoney(preview.totalNet, currency)} />
            )}
        </Panel>
    );
};

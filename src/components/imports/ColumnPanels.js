import { useTranslation } from 'react-i18next';
import { toTextOptions } from '../../utils/text';
import { ChoiceItem } from '../ChoiceItem';
import { Panel } from '../Panel';

const getColumnTitle = ({ heading, letter }, t) => `${heading || t('imports.noHeading')} (${letter})`;

/** Shows which of `targets` each of `columns` was read as, and lets HR correct it. */
export const TargetPanel = ({ columns, targets, onSelect, ...panelProps }) => {
    const { t } = useTranslation();
    const options = targets.map(({ target, label }) => ({
        value: target,
        label: label ?? t(`imports.targets.${target}`),
        tone: target === 'ignore' ? 'muted' : undefined,
    }));
    return (
        <Panel {...panelProps}>
            {columns.map(column => (
                <ChoiceItem
                    key={column.letter}
                    title={getColumnTitle(column, t)}
                    detail={
                        column.example
                            ? t('imports.example', { text: column.example })
                            : t('imports.emptyColumn')
                    }
                    options={options}
                    value={column.target}
                    onSelect={target => onSelect(column.letter, target)}
                />
            ))}
        </Panel>
    );
};

/** Lists the `columns` whose values depend on a date or number format. */
export const FormatPanel = ({ columns, onSelect }) => {
    const { t } = useTranslation();
    return (
        <Panel title={t('imports.formatsTitle')}>
            {columns
                .filter(({ format }) => format)
                .map(column => (
                    <ChoiceItem
                        key={column.letter}
                        title={t('imports.formatOf', { column: getColumnTitle(column, t) })}
                        options={toTextOptions(column.formats, t, 'imports.formats')}
                        value={column.format}
                        onSelect={format => onSelect(column.letter, format)}
                    />
                ))}
        </Panel>
    );
};

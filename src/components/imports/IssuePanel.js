import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';
import { AppIcon } from '../AppIcon';
import { Panel } from '../Panel';
import { PanelItem } from '../PanelItem';

const COLLAPSED_COUNT = 4;
const TONE_ICONS = { danger: 'alert-circle-outline', warning: 'alert-outline' };

/** Lists an import's errors or warnings. The server sends the first `issues` of `totalCount`. */
export const IssuePanel = ({ title, tone, issues, totalCount }) => {
    const { t, formatNumber } = useFormat();
    const [isExpanded, setIsExpanded] = useState(false);
    const shownIssues = isExpanded ? issues : issues.slice(0, COLLAPSED_COUNT);
    const link = {
        label: t(isExpanded ? 'imports.showFewer' : 'common.seeAll'),
        onPress: () => setIsExpanded(!isExpanded),
    };
    const hiddenCount = totalCount - shownIssues.length;
    return (
        <Panel
            title={`${title} (${formatNumber(totalCount)})`}
            link={issues.length > COLLAPSED_COUNT ? link : undefined}
            note={
                hiddenCount > 0 ? t('imports.moreIssues', { number: formatNumber(hiddenCount) }) : undefined
            }
        >
            {shownIssues.map(({ row, column, columnLetter, message }, index) => (
                <PanelItem
                    key={index}
                    title={joinDetails(t('imports.row', { row }), column && `${column} (${columnLetter})`)}
                    detail={message}
                    trailing={<AppIcon name={TONE_ICONS[tone]} tone={tone} size={20} />}
                />
            ))}
        </Panel>
    );
};

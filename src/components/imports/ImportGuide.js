import { MAX_SHEET_BYTES, MAX_SHEET_ROWS } from '@rekan/rules/spreadsheets';
import { useFormat } from '../../hooks/useFormat';
import { queryImportTemplate } from '../../services/spreadsheet.service';
import { Panel } from '../Panel';
import { PanelItem } from '../PanelItem';
import { ShareSheetButton } from '../reports/ShareSheetButton';

/** What to put in a sheet of `kind`, and its template. */
export const ImportGuide = ({ kind }) => {
    const { t, formatFileSize, formatNumber } = useFormat();
    const limits = { size: formatFileSize(MAX_SHEET_BYTES), rows: formatNumber(MAX_SHEET_ROWS) };
    return (
        <>
            <Panel title={t('imports.guide.title')} note={t('imports.guide.limits', limits)}>
                <PanelItem
                    icon="table"
                    title={t('imports.guide.ownSheet')}
                    detail={t(`imports.kinds.${kind}.columns`)}
                />
                <PanelItem
                    icon="eye-outline"
                    title={t('imports.guide.preview')}
                    detail={t('imports.guide.previewText')}
                />
                <PanelItem
                    icon="refresh"
                    title={t('imports.guide.repeat')}
                    detail={t(`imports.kinds.${kind}.repeat`)}
                />
            </Panel>
            <ShareSheetButton
                kind="secondary"
                icon="tray-arrow-down"
                label={t('imports.getTemplate')}
                query={queryImportTemplate(kind)}
                fileName={t(`imports.kinds.${kind}.name`)}
            />
        </>
    );
};

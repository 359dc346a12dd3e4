import { useTranslation } from 'react-i18next';
import { Panel } from '../Panel';
import { ToggleItem } from '../ToggleItem';
import { FormatPanel, TargetPanel } from './ColumnPanels';
import { ImportSummary } from './ImportSummary';
import { IssuePanel } from './IssuePanel';

/** `sheetImport` is the result of useSheetImport. */
export const ImportPreview = ({ sheetImport }) => {
    const { t } = useTranslation();
    const { preview, request, updateRequest, selectTarget, selectFormat } = sheetImport;
    const { columns, targets } = preview;
    const unplacedColumns = columns.filter(({ target }) => target === null);
    // An unplaced column is shown as a question that can be answered, not as an error.
    const errors = preview.errors.filter(({ code }) => code !== 'column_unplaced');
    return (
        <>
            <TargetPanel
                title={t('imports.unplacedColumns')}
                columns={unplacedColumns}
                targets={targets}
                onSelect={selectTarget}
            />
            {preview.errorCount === 0 && <ImportSummary preview={preview} />}
            <IssuePanel
                title={t('imports.errors')}
                tone="danger"
                issues={errors}
                totalCount={preview.errorCount - unplacedColumns.length}
            />
            <Panel>
                {preview.negativeNetCount > 0 && (
                    <ToggleItem
                        title={t('imports.confirmNegativeNet')}
                        detail={t('people.count', { count: preview.negativeNetCount })}
                        value={request.confirmNegativeNet}
                        onChange={confirmNegativeNet => updateRequest({ confirmNegativeNet })}
                    />
                )}
            </Panel>
            <IssuePanel
                title={t('imports.warnings')}
                tone="warning"
                issues={preview.warnings}
                totalCount={preview.warningCount}
            />
            <TargetPanel
                title={t('imports.columns')}
                columns={columns.filter(({ target }) => target !== null)}
                targets={targets}
                onSelect={selectTarget}
            />
            <FormatPanel columns={columns} onSelect={selectFormat} />
        </>
    );
};

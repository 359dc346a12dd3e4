import { useFormat } from '../../hooks/useFormat';
import { ChoiceItem } from '../ChoiceItem';
import { Panel } from '../Panel';
import { PanelItem } from '../PanelItem';
import { MonthStepper, YearStepper } from '../PeriodStepper';

/** The period, the file and the sheet of `sheetImport`, which is the result of useSheetImport. */
export const ImportSource = ({ sheetImport }) => {
    const { t, formatFileSize } = useFormat();
    const { request, preview, updateRequest, pickFile, selectSheet } = sheetImport;
    const { file, params } = request;
    return (
        <>
            <Panel title={t(params.period ? 'payslips.period' : 'common.year')}>
                {params.period ? (
                    <MonthStepper
                        month={params.period}
                        onChange={period => updateRequest({ params: { period } })}
                    />
                ) : null}
                {params.year ? (
                    <YearStepper year={params.year} onChange={year => updateRequest({ params: { year } })} />
                ) : null}
            </Panel>
            {file && (
                <Panel
                    title={t('imports.file')}
                    link={{ label: t('imports.replaceFile'), onPress: pickFile }}
                >
                    <PanelItem
                        icon="file-table-outline"
                        title={file.name}
                        detail={file.sizeBytes ? formatFileSize(file.sizeBytes) : null}
                    />
                    {preview?.sheets.length > 1 && (
                        <ChoiceItem
                            icon="table"
                            title={t('imports.sheet')}
                            options={preview.sheets.map(name => ({ value: name, label: name }))}
                            value={preview.sheet}
                            onSelect={selectSheet}
                        />
                    )}
                </Panel>
            )}
        </>
    );
};

import { getMonth, getYear } from '@rekan/rules/dates';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { findBlockerKey, ImportFooter } from '../../components/imports/ImportFooter';
import { ImportGuide } from '../../components/imports/ImportGuide';
import { ImportPreview } from '../../components/imports/ImportPreview';
import { ImportProgress } from '../../components/imports/ImportProgress';
import { ImportResult } from '../../components/imports/ImportResult';
import { ImportSource } from '../../components/imports/ImportSource';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Page } from '../../components/Page';
import { useToday } from '../../hooks/useHome';
import { useSheetImport } from '../../hooks/useSheetImport';
import { describeError } from '../../utils/errors';

const getInitialParams = (kind, today) =>
    ({ people: {}, 'leave-balances': { year: getYear(today) }, payslips: { period: getMonth(today) } })[kind];

export const ImportScreen = ({ route }) => {
    const { t } = useTranslation();
    const { kind } = route.params;
    const sheetImport = useSheetImport(kind, getInitialParams(kind, useToday()));
    const { request, preview, error, isRunning, isSaving, uploadedFraction, savedFraction } = sheetImport;

    if (preview?.committed) {
        return <ImportResult request={request} result={preview} />;
    }
    if (isSaving) {
        return (
            <ImportProgress
                fileName={request.file.name}
                uploadedFraction={uploadedFraction}
                savedFraction={savedFraction}
            />
        );
    }
    const blockerKey = preview && !isRunning ? findBlockerKey(preview) : null;
    return (
        <Page
            refreshable={false}
            footer={<ImportFooter sheetImport={sheetImport} />}
            footerNote={blockerKey && t(blockerKey)}
        >
            <OfflineBanner />
            <ImportSource sheetImport={sheetImport} />
            {error && <Callout tone="danger" text={describeError(error)} />}
            {preview && <ImportPreview sheetImport={sheetImport} />}
            {!preview && !isRunning && <ImportGuide kind={kind} />}
        </Page>
    );
};

import { useDialog } from '../../hooks/useDialog';
import { useFormat } from '../../hooks/useFormat';
import { ActionButton } from '../ActionButton';
import { ConfirmDialog } from '../ConfirmDialog';
import { ProgressMeter } from '../ProgressMeter';

/** Returns the key of the text that says why `preview` cannot be saved, or null if it can. */
export const findBlockerKey = ({ errorCount, created, updated, columns }) => {
    if (columns.some(({ target }) => target === null)) {
        return 'imports.blockers.columns';
    }
    if (errorCount > 0) {
        return 'imports.blockers.errors';
    }
    return created + updated === 0 ? 'imports.blockers.noChanges' : null;
};

/** The next action of `sheetImport`, which is the result of useSheetImport. */
export const ImportFooter = ({ sheetImport }) => {
    const { t, formatNumber, formatMonth } = useFormat();
    const dialog = useDialog();
    const { request, preview, error, isRunning, uploadedFraction } = sheetImport;

    if (isRunning) {
        return (
            <>
                {uploadedFraction < 1 && (
                    <ProgressMeter label={t('imports.uploading')} fraction={uploadedFraction} />
                )}
                <ActionButton loading label={t('imports.checking')} />
            </>
        );
    }
    if (error && !error.isRefusal) {
        return <ActionButton label={t('common.retry')} onPress={sheetImport.retry} />;
    }
    if (!preview) {
        return (
            <ActionButton
                icon="file-upload-outline"
                label={t('imports.chooseFile')}
                onPress={sheetImport.pickFile}
            />
        );
    }

    const { period } = request.params;
    const count = preview.created + preview.updated;
    const isBlocked = findBlockerKey(preview) !== null;
    const label = t(`imports.kinds.${request.kind}.${isBlocked ? 'title' : 'commit'}`, {
        count,
        number: formatNumber(count),
    });
    return (
        <>
            <ActionButton
                label={label}
                disabled={isBlocked}
                onPress={period ? dialog.open : sheetImport.commit}
            />
            {period ? (
                <ConfirmDialog
                    dialog={dialog}
                    tone="accent"
                    title={t('imports.publishQuestion', { period: formatMonth(period) })}
                    text={t('imports.publishText')}
                    confirmLabel={t('imports.publish')}
                    onConfirm={sheetImport.commit}
                />
            ) : null}
        </>
    );
};

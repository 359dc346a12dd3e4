import { MAX_BULK_APPROVALS } from '@rekan/rules/schemas/approvals';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { BottomDialog } from '../../components/BottomDialog';
import { ChipButton, ChipRow } from '../../components/ChipButton';
import { ListPage } from '../../components/ListPage';
import { RequestItem } from '../../components/requests/RequestItem';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePagedList } from '../../hooks/usePagedList';
import { approveSteps, queryInbox } from '../../services/approval.service';

const approveAndPairResults = async steps => {
    const { results } = await approveSteps(steps.map(({ id }) => id));
    return results.map((result, index) => ({ ...result, step: steps[index] }));
};

const BulkResultDialog = ({ results, onClose }) => {
    const { t } = useTranslation();
    const title = t('approvals.bulkResult', {
        approved: results.filter(result => result.approved).length,
        total: results.length,
    });
    return (
        <BottomDialog
            flush
            title={title}
            footer={<ActionButton label={t('common.done')} onPress={onClose} />}
            onClose={onClose}
        >
            {results.map(({ step, approved, error }) => (
                <RequestItem key={step.id} request={step} status={approved && 'approved'}>
                    {error && (
                        <AppText variant="detail" tone="danger">
                            {error.message}
                        </AppText>
                    )}
                </RequestItem>
            ))}
        </BottomDialog>
    );
};

export const InboxScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const list = usePagedList(queryInbox());
    // Null while the user is not selecting.
    const [selectedIds, setSelectedIds] = useState(null);
    const selectedSteps = list.items.filter(step => selectedIds?.includes(step.id));
    const resultDialog = useDialog();
    const bulkApproval = useAction(approveAndPairResults, {
        onSuccess: results => {
            setSelectedIds(null);
            resultDialog.open(results);
        },
    });

    const selectIds = ids => setSelectedIds(ids.slice(0, MAX_BULK_APPROVALS));
    const renderStep = step => {
        if (!selectedIds) {
            return (
                <RequestItem
                    request={step}
                    onPress={() => navigation.navigate('RequestDetail', { id: step.requestId })}
                />
            );
        }
        const isSelected = selectedIds.includes(step.id);
        const checkbox = (
            <AppIcon
                name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                tone={isSelected ? 'accent' : 'muted'}
            />
        );
        return (
            <RequestItem
                request={step}
                role="checkbox"
                aria-checked={isSelected}
                trailing={checkbox}
                onPress={() => selectIds(xor(selectedIds, [step.id]))}
            />
        );
    };

    const toolbar = selectedIds ? (
        <ChipRow>
            <ChipButton
                selected
                icon="close"
                label={t('common.cancel')}
                onPress={() => setSelectedIds(null)}
            />
            <ChipButton
                label={t('approvals.selectAll')}
                onPress={() => selectIds(list.items.map(({ id }) => id))}
            />
        </ChipRow>
    ) : (
        <ChipRow>
            {list.items.length > 1 && (
                <ChipButton label={t('approvals.selectSeveral')} onPress={() => setSelectedIds([])} />
            )}
            <ChipButton label={t('screens.Deputy')} onPress={() => navigation.navigate('Deputy')} />
        </ChipRow>
    );
    const blocker =
        (!isOnline && t('approvals.needsConnection')) ||
        (selectedSteps.length === 0 && t('approvals.selectFirst'));

    return (
        <ListPage
            list={list}
            toolbar={toolbar}
            offlineText={t('approvals.needsConnection')}
            renderItem={renderStep}
            empty={{
                icon: 'check-circle-outline',
                title: t('approvals.empty'),
                text: t('approvals.emptyText'),
            }}
            footerNote={blocker}
            footer={
                selectedIds && (
                    <ActionButton
                        label={t('approvals.approveSelected', { number: selectedSteps.length })}
                        disabled={Boolean(blocker)}
                        loading={bulkApproval.isRunning}
                        onPress={() => bulkApproval.run(selectedSteps)}
                    />
                )
            }
        >
            {resultDialog.isOpen && (
                <BulkResultDialog results={resultDialog.subject} onClose={resultDialog.close} />
            )}
        </ListPage>
    );
};

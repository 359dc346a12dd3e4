import { decisionSchema } from '@rekan/rules/schemas/requests';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDialog } from '../../hooks/useDialog';
import { decideStep } from '../../services/approval.service';
import { DecisionButtons } from '../DecisionButtons';
import { FormDialog } from '../form/FormDialog';
import { FormInput } from '../form/FormInput';
import { PanelItem } from '../PanelItem';

const CommentedDecisionDialog = ({ dialog, stepId, decision }) => {
    const { t } = useTranslation();
    const closeScreen = useCloseScreen();
    return (
        <FormDialog
            dialog={dialog}
            title={t(`approvals.dialogTitle.${decision}`)}
            submitLabel={t(`approvals.action.${decision}`)}
            tone={decision === 'rejected' ? 'danger' : 'accent'}
            schema={decisionSchema}
            defaultValues={{ decision, comment: '' }}
            submit={values => decideStep(stepId, values)}
            successText={t(`approvals.done.${decision}`)}
            onSuccess={closeScreen}
        >
            <FormInput multiline name="comment" label={t('approvals.comment')} />
        </FormDialog>
    );
};

export const RequestDecision = ({ stepId }) => {
    const { t } = useTranslation();
    const closeScreen = useCloseScreen();
    const rejectionDialog = useDialog();
    const approval = useAction(() => decideStep(stepId, { decision: 'approved' }), {
        successText: t('approvals.done.approved'),
        onSuccess: closeScreen,
    });
    return (
        <>
            <DecisionButtons
                acceptLabel={t('approvals.action.approved')}
                declineLabel={t('approvals.action.rejected')}
                isAccepting={approval.isRunning}
                onAccept={approval.run}
                onDecline={rejectionDialog.open}
            />
            <CommentedDecisionDialog dialog={rejectionDialog} stepId={stepId} decision="rejected" />
        </>
    );
};

export const CommentedApprovalItem = ({ stepId }) => {
    const { t } = useTranslation();
    const dialog = useDialog();
    return (
        <>
            <PanelItem
                icon="comment-check-outline"
                tone="accent"
                title={t('approvals.dialogTitle.approved')}
                onPress={dialog.open}
            />
            <CommentedDecisionDialog dialog={dialog} stepId={stepId} decision="approved" />
        </>
    );
};

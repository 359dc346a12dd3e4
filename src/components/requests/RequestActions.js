import { reassignmentSchema } from '@rekan/rules/schemas/approvals';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../hooks/useDialog';
import { useIsHrAdmin } from '../../hooks/useHome';
import { useIsOnline } from '../../hooks/useIsOnline';
import { reassignStep } from '../../services/approval.service';
import { withdrawRequest } from '../../services/request.service';
import { ConfirmItem } from '../ConfirmItem';
import { FormDialog } from '../form/FormDialog';
import { FormInput } from '../form/FormInput';
import { FormPerson } from '../form/FormPerson';
import { LinkItem } from '../LinkItem';
import { Panel } from '../Panel';
import { PanelItem } from '../PanelItem';
import { CommentedApprovalItem } from './RequestDecision';

const ReassignItem = ({ stepId }) => {
    const { t } = useTranslation();
    const dialog = useDialog();
    return (
        <>
            <PanelItem
                icon="account-arrow-right-outline"
                tone="accent"
                title={t('approvals.reassignStep')}
                onPress={dialog.open}
            />
            <FormDialog
                dialog={dialog}
                title={t('approvals.reassignStep')}
                submitLabel={t('approvals.reassign')}
                schema={reassignmentSchema}
                defaultValues={{ approverId: null, reason: '' }}
                submit={values => reassignStep(stepId, values)}
                successText={t('approvals.reassigned')}
            >
                <FormPerson name="approverId" label={t('approvals.newApprover')} />
                <FormInput optional name="reason" label={t('common.reason')} />
            </FormDialog>
        </>
    );
};

/** What the user can do with a request besides the footer's main action. */
export const RequestActions = ({ request }) => {
    const { t } = useTranslation();
    const isHrAdmin = useIsHrAdmin();
    const isOnline = useIsOnline();
    const waitingStep = request.steps.find(step => step.waitingSince);
    return (
        <Panel>
            {request.decidableStepId && isOnline && (
                <CommentedApprovalItem stepId={request.decidableStepId} />
            )}
            {isHrAdmin && waitingStep && <ReassignItem stepId={waitingStep.id} />}
            {isHrAdmin && request.submittedAt && (
                <LinkItem icon="history" screen="AuditLog" params={{ refId: request.id }} />
            )}
            {request.withdrawable && (
                <ConfirmItem
                    icon="undo-variant"
                    label={t('requests.withdraw')}
                    question={t('requests.withdrawQuestion')}
                    text={t(`requests.withdrawText.${request.status}`)}
                    cancelLabel={t('requests.keep')}
                    successText={t('requests.withdrawn')}
                    onConfirm={() => withdrawRequest(request.id)}
                />
            )}
        </Panel>
    );
};

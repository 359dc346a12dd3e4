import { useDialog } from '../hooks/useDialog';
import { ConfirmDialog } from './ConfirmDialog';
import { PanelItem } from './PanelItem';

/** A row labelled `label` that asks `question` before it acts. Further props go to the ConfirmDialog. */
export const ConfirmItem = ({ icon, label, detail, question, tone = 'danger', ...dialogProps }) => {
    const dialog = useDialog();
    return (
        <>
            <PanelItem icon={icon} title={label} detail={detail} tone={tone} onPress={dialog.open} />
            <ConfirmDialog
                dialog={dialog}
                title={question}
                tone={tone}
                confirmLabel={label}
                {...dialogProps}
            />
        </>
    );
};

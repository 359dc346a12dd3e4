import { documentDetailsSchema } from '@rekan/rules/schemas/documents';
import { useTranslation } from 'react-i18next';
import { ConfirmItem } from '../../components/ConfirmItem';
import { DocumentFields } from '../../components/documents/DocumentFields';
import { FormPage } from '../../components/form/FormPage';
import { Panel } from '../../components/Panel';
import { useServerForm } from '../../hooks/useServerForm';
import { deleteDocument, updateDocument } from '../../services/document.service';

export const DocumentEditScreen = ({ route, navigation }) => {
    const { t } = useTranslation();
    const { document } = route.params;
    const form = useServerForm({
        schema: documentDetailsSchema,
        defaultValues: document,
        submit: values => updateDocument(document.id, values),
        successText: t('common.saved'),
        // After a deletion the viewer under this screen closes too.
        onSuccess: savedDocument => navigation.pop(savedDocument ? 1 : 2),
    });
    return (
        <FormPage form={form}>
            <DocumentFields />
            <Panel>
                <ConfirmItem
                    icon="trash-can-outline"
                    label={t('common.delete')}
                    question={t('documents.deleteQuestion', { title: document.title })}
                    text={t('documents.deleteText')}
                    onConfirm={() => form.complete(() => deleteDocument(document.id))}
                />
            </Panel>
        </FormPage>
    );
};

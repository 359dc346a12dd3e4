import { removeExtension } from '@rekan/rules/files';
import { documentDetailsSchema } from '@rekan/rules/schemas/documents';
import { useRef, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { DocumentFields } from '../../components/documents/DocumentFields';
import { FileControl } from '../../components/files/FileControl';
import { FormPage } from '../../components/form/FormPage';
import { ProgressMeter } from '../../components/ProgressMeter';
import { useServerForm } from '../../hooks/useServerForm';
import { addDocument } from '../../services/document.service';
import { uploadFile } from '../../services/file.service';

const schema = documentDetailsSchema.extend({ file: z.looseObject({}) });

const DocumentFileField = () => {
    const { t } = useTranslation();
    const { getValues, setValue } = useFormContext();
    const { field, fieldState } = useController({ name: 'file' });
    const handlePick = file => {
        field.onChange(file);
        setValue('title', getValues('title') || removeExtension(file.name), { shouldValidate: true });
    };
    return (
        <FileControl
            label={t('documents.file')}
            file={field.value}
            error={fieldState.error}
            onPick={handlePick}
        />
    );
};

export const DocumentUploadScreen = ({ route, navigation }) => {
    const { t } = useTranslation();
    const [progress, setProgress] = useState(null);
    // A retry reuses the upload, so that it repeats the same call and cannot make a second document.
    const fileIdsByUri = useRef({});

    const publishDocument = async ({ file, ...details }) => {
        try {
            setProgress(0);
            fileIdsByUri.current[file.uri] ??= (await uploadFile(file, { onProgress: setProgress })).id;
            return await addDocument({ ...details, fileId: fileIdsByUri.current[file.uri] });
        } finally {
            setProgress(null);
        }
    };
    const form = useServerForm({
        schema,
        // Nobody sees the document until HR has chosen who should.
        defaultValues: { file: null, title: '', category: route.params.category ?? '', visibleTo: null },
        submit: publishDocument,
        successText: t('documents.uploaded'),
        onSuccess: navigation.goBack,
    });

    return (
        <FormPage
            form={form}
            submitLabel={t('documents.upload')}
            summary={
                progress !== null && <ProgressMeter label={t('documents.uploading')} fraction={progress} />
            }
        >
            <DocumentFileField />
            <DocumentFields />
        </FormPage>
    );
};

import { useContext } from 'react';
import { useController } from 'react-hook-form';
import { DraftFilesContext } from '../../hooks/useRequestDraft';
import { FileControl } from '../files/FileControl';

/** An attachmentId field of a request form. The file stays with the draft until the request is sent. */
export const FormAttachment = ({ name, ...controlProps }) => {
    const { getFile, addFile } = useContext(DraftFilesContext);
    const { field, fieldState } = useController({ name });
    return (
        <FileControl
            file={getFile(field.value)}
            error={fieldState.error}
            onPick={async file => field.onChange(await addFile(file))}
            onClear={() => field.onChange(null)}
            {...controlProps}
        />
    );
};

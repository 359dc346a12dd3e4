import { useState } from 'react';
import { useDialog } from '../../hooks/useDialog';
import { useFormat } from '../../hooks/useFormat';
import { pickDocumentFile } from '../../services/file.service';
import { describeError } from '../../utils/errors';
import { joinDetails } from '../../utils/text';
import { ChoiceDialog } from '../ChoiceDialog';
import { PickerControl } from '../form/PickerControl';

const SOURCE_ICONS = { camera: 'camera-outline', photos: 'image-outline', files: 'file-outline' };

/** A field that holds one PDF or picture, and refuses a wrong or oversized one before anything is sent. */
export const FileControl = ({ file, error, onPick, ...controlProps }) => {
    const { t, formatFileSize } = useFormat();
    const dialog = useDialog();
    const [pickError, setPickError] = useState(null);

    const pickFrom = async source => {
        setPickError(null);
        try {
            const pickedFile = await pickDocumentFile(source);
            if (pickedFile) {
                await onPick(pickedFile);
            }
        } catch (failure) {
            setPickError({ message: describeError(failure) });
        }
    };
    const options = Object.entries(SOURCE_ICONS).map(([value, icon]) => ({
        value,
        icon,
        label: t(`documents.sources.${value}`),
    }));

    return (
        <>
            <PickerControl
                icon="paperclip"
                text={file ? joinDetails(file.name, file.sizeBytes && formatFileSize(file.sizeBytes)) : null}
                hint={t('documents.fileHint')}
                error={pickError ?? error}
                onPress={dialog.open}
                {...controlProps}
            />
            <ChoiceDialog dialog={dialog} title={controlProps.label} options={options} onSelect={pickFrom} />
        </>
    );
};

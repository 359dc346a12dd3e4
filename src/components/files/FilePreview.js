import { PDF_MIME } from '@rekan/rules/files';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useDownloadedFile } from '../../hooks/useDownloadedFile';
import { getDevice } from '../../services/device.service';
import { ActionButton } from '../ActionButton';
import { PageFrame } from '../PageFrame';
import { QueryView } from '../QueryState';
import { StateMessage } from '../StateMessage';
import { ZoomableImage } from './ZoomableImage';

const FileContent = ({ localFile: { uri, name, mime } }) => {
    const { t } = useTranslation();
    const [hasFailed, setFailed] = useState(false);
    const Viewer = mime === PDF_MIME ? getDevice().PdfViewer : ZoomableImage;
    if (hasFailed) {
        return (
            <StateMessage
                icon="file-alert-outline"
                title={t('documents.cannotShow')}
                text={t('documents.cannotShowText')}
            />
        );
    }
    return <Viewer uri={uri} name={name} onError={() => setFailed(true)} />;
};

/** Shows the server's `file` ({id, name, mime}) with a Share button. */
export const FilePreview = ({ file }) => {
    const { t } = useTranslation();
    const download = useDownloadedFile(file);
    const sharing = useAction(() => getDevice().shareFile(download.data));
    return (
        <QueryView query={download}>
            {localFile => (
                <PageFrame
                    footer={
                        <ActionButton
                            icon="share-variant-outline"
                            label={t('common.share')}
                            loading={sharing.isRunning}
                            onPress={sharing.run}
                        />
                    }
                >
                    <FileContent key={localFile.uri} localFile={localFile} />
                </PageFrame>
            )}
        </QueryView>
    );
};

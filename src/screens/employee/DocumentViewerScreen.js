import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FilePreview } from '../../components/files/FilePreview';
import { HeaderAction } from '../../components/HeaderAction';
import { QueryView } from '../../components/QueryState';
import { useIsHrAdmin } from '../../hooks/useHome';
import { useServerData } from '../../hooks/useServerData';
import { queryDocument } from '../../services/document.service';

export const DocumentViewerScreen = ({ route, navigation }) => {
    const { t } = useTranslation();
    const isHrAdmin = useIsHrAdmin();
    const query = useServerData(queryDocument(route.params.id));
    const title = query.data?.title ?? t('screens.DocumentViewer');
    useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

    return (
        <QueryView query={query}>
            {document => (
                <>
                    {isHrAdmin && (
                        <HeaderAction
                            icon="pencil-outline"
                            label={t('screens.DocumentEdit')}
                            onPress={() => navigation.navigate('DocumentEdit', { document })}
                        />
                    )}
                    <FilePreview file={{ id: document.fileId, name: document.title, mime: document.mime }} />
                </>
            )}
        </QueryView>
    );
};

import { useNavigation } from '@react-navigation/native';
import { PDF_MIME } from '@rekan/rules/files';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { LinkItem } from '../../components/LinkItem';
import { ListPage } from '../../components/ListPage';
import { PanelItem } from '../../components/PanelItem';
import { SearchBox } from '../../components/SearchBox';
import { useFormat } from '../../hooks/useFormat';
import { useIsHrAdmin } from '../../hooks/useHome';
import { usePagedList } from '../../hooks/usePagedList';
import { queryDocumentCategories, queryDocuments } from '../../services/document.service';
import { joinDetails } from '../../utils/text';

const CategoryItem = ({ category, documentCount }) => {
    const navigation = useNavigation();
    return (
        <PanelItem
            icon="folder-outline"
            title={category}
            value={documentCount}
            valueTone="muted"
            onPress={() => navigation.push('DocumentList', { category })}
        />
    );
};

const DocumentItem = ({ document }) => {
    const { t, formatFileSize } = useFormat();
    const audience = document.visibleToName && t('documents.onlyFor', { name: document.visibleToName });
    return (
        <LinkItem
            icon={document.mime === PDF_MIME ? 'file-document-outline' : 'image-outline'}
            title={document.title}
            detail={joinDetails(formatFileSize(document.sizeBytes), audience)}
            screen="DocumentViewer"
            params={{ id: document.id }}
        />
    );
};

/** Lists the categories, until the route names a `category` or the user searches. */
export const DocumentListScreen = ({ route, navigation }) => {
    const { t } = useFormat();
    const isHrAdmin = useIsHrAdmin();
    const { category } = route.params;
    const [search, setSearch] = useState('');
    const listsDocuments = Boolean(category || search);

    return (
        <ListPage
            list={usePagedList(
                listsDocuments ? queryDocuments({ category, search }) : queryDocumentCategories(),
            )}
            toolbar={<SearchBox label={t('documents.search')} onSearch={setSearch} />}
            getKey={item => item.id ?? item.category}
            renderItem={item =>
                listsDocuments ? <DocumentItem document={item} /> : <CategoryItem {...item} />
            }
            empty={{
                icon: 'folder-outline',
                title: t('documents.empty'),
                text: t(search ? 'documents.noMatchText' : 'documents.emptyText'),
            }}
            footer={
                isHrAdmin && (
                    <ActionButton
                        icon="tray-arrow-up"
                        label={t('screens.DocumentUpload')}
                        onPress={() => navigation.navigate('DocumentUpload', { category })}
                    />
                )
            }
        />
    );
};

import { ActionButton } from '../../components/ActionButton';
import { LinkItem } from '../../components/LinkItem';
import { ListPage } from '../../components/ListPage';
import { useFormat } from '../../hooks/useFormat';
import { useIsHrAdmin } from '../../hooks/useHome';
import { usePagedList } from '../../hooks/usePagedList';
import { queryAnnouncements } from '../../services/announcement.service';
import { joinDetails } from '../../utils/text';

export const AnnouncementListScreen = ({ navigation }) => {
    const { t, formatInstant } = useFormat();
    const isHrAdmin = useIsHrAdmin();
    return (
        <ListPage
            list={usePagedList(queryAnnouncements())}
            renderItem={({ id, title, department, createdAt }) => (
                <LinkItem
                    title={title}
                    detail={joinDetails(formatInstant(createdAt), department)}
                    screen="AnnouncementDetail"
                    params={{ id }}
                />
            )}
            empty={{
                icon: 'bullhorn-outline',
                title: t('announcements.empty'),
                text: t('announcements.emptyText'),
            }}
            footer={
                isHrAdmin && (
                    <ActionButton
                        icon="plus"
                        label={t('screens.AnnouncementForm')}
                        onPress={() => navigation.navigate('AnnouncementForm')}
                    />
                )
            }
        />
    );
};

import { AppIcon } from '../../components/AppIcon';
import { HeaderAction } from '../../components/HeaderAction';
import { ListPage } from '../../components/ListPage';
import { PanelItem } from '../../components/PanelItem';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { usePagedList } from '../../hooks/usePagedList';
import { markAllNotificationsRead, queryNotifications } from '../../services/notificationFeed.service';

export const NotificationListScreen = () => {
    const { t, formatInstant } = useFormat();
    const { unread } = useHome();
    const openNotification = useOpenNotification();
    const markingAll = useAction(markAllNotificationsRead);

    const renderNotification = notification => (
        <PanelItem
            title={notification.text}
            detail={formatInstant(notification.createdAt)}
            tone={notification.read ? 'muted' : 'text'}
            trailing={notification.read ? null : <AppIcon name="circle" size={10} tone="accent" />}
            aria-label={
                notification.read ? undefined : t('home.unreadNotification', { text: notification.text })
            }
            onPress={() => openNotification(notification)}
        />
    );

    return (
        <ListPage
            list={usePagedList(queryNotifications())}
            renderItem={renderNotification}
            empty={{
                icon: 'bell-outline',
                title: t('home.noNotifications'),
                text: t('home.noNotificationsText'),
            }}
        >
            {unread > 0 && (
                <HeaderAction icon="check-all" label={t('home.markAllRead')} onPress={markingAll.run} />
            )}
        </ListPage>
    );
};

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconAction } from '../../components/IconAction';
import { ListPage } from '../../components/ListPage';
import { PanelItem } from '../../components/PanelItem';
import { useDialog } from '../../hooks/useDialog';
import { useFormat } from '../../hooks/useFormat';
import { usePagedList } from '../../hooks/usePagedList';
import { endOtherSession, queryOwnSessions } from '../../services/account.service';

export const DeviceListScreen = () => {
    const { t, formatInstant } = useFormat();
    const dialog = useDialog();

    const renderSession = ({ id, deviceName, lastUsedAt, current }) => (
        <PanelItem
            icon="cellphone"
            title={deviceName || t('account.unknownDevice')}
            detail={
                current ? t('account.thisDevice') : t('account.lastUsed', { time: formatInstant(lastUsedAt) })
            }
            trailing={
                !current && (
                    <IconAction
                        icon="logout"
                        tone="danger"
                        label={t('account.signOutDevice')}
                        onPress={() => dialog.open(id)}
                    />
                )
            }
        />
    );

    return (
        <ListPage list={usePagedList(queryOwnSessions())} renderItem={renderSession}>
            <ConfirmDialog
                dialog={dialog}
                title={t('account.signOutDeviceQuestion')}
                text={t('account.signOutDeviceText')}
                confirmLabel={t('account.signOut')}
                onConfirm={endOtherSession}
            />
        </ListPage>
    );
};

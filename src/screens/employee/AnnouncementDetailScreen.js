import { AppText } from '../../components/AppText';
import { ConfirmItem } from '../../components/ConfirmItem';
import { DetailPage } from '../../components/DetailPage';
import { Headline } from '../../components/Headline';
import { Panel } from '../../components/Panel';
import { PanelBody } from '../../components/PanelBody';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFormat } from '../../hooks/useFormat';
import { useIsHrAdmin } from '../../hooks/useHome';
import { useServerData } from '../../hooks/useServerData';
import { deleteAnnouncement, queryAnnouncement } from '../../services/announcement.service';
import { joinDetails } from '../../utils/text';

export const AnnouncementDetailScreen = ({ route }) => {
    const { t, formatInstant } = useFormat();
    const isHrAdmin = useIsHrAdmin();
    const closeScreen = useCloseScreen();
    return (
        <DetailPage query={useServerData(queryAnnouncement(route.params.id))}>
            {({ id, title, body, authorName, department, createdAt }) => (
                <>
                    <Headline
                        title={title}
                        detail={joinDetails(authorName, formatInstant(createdAt), department)}
                    />
                    <Panel>
                        <PanelBody>
                            <AppText selectable>{body}</AppText>
                        </PanelBody>
                    </Panel>
                    <Panel>
                        {isHrAdmin && (
                            <ConfirmItem
                                icon="trash-can-outline"
                                label={t('common.delete')}
                                question={t('announcements.deleteQuestion')}
                                text={t('announcements.deleteText')}
                                onConfirm={() => deleteAnnouncement(id)}
                                onSuccess={closeScreen}
                            />
                        )}
                    </Panel>
                </>
            )}
        </DetailPage>
    );
};

import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { LinkItem } from '../../components/LinkItem';
import { ListPage } from '../../components/ListPage';
import { usePagedList } from '../../hooks/usePagedList';
import { queryWorkplaces } from '../../services/organization.service';
import { joinDetails } from '../../utils/text';

export const WorkplaceListScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const renderWorkplace = workplace => (
        <LinkItem
            icon="map-marker-outline"
            title={workplace.name}
            detail={joinDetails(
                `${workplace.workStart}–${workplace.workEnd}`,
                workplace.timeZone,
                t('people.count', { count: workplace.memberCount }),
            )}
            screen="WorkplaceForm"
            params={{ workplace }}
        />
    );
    return (
        <ListPage
            list={usePagedList(queryWorkplaces())}
            renderItem={renderWorkplace}
            empty={{
                icon: 'map-marker-outline',
                title: t('org.noWorkplaces'),
                text: t('org.noWorkplacesText'),
            }}
            footer={
                <ActionButton
                    icon="plus"
                    label={t('screens.WorkplaceForm')}
                    onPress={() => navigation.navigate('WorkplaceForm')}
                />
            }
        />
    );
};

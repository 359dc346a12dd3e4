import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { DetailPage } from '../../components/DetailPage';
import { Headline } from '../../components/Headline';
import { ProfileFacts } from '../../components/people/ProfileFacts';
import { useServerData } from '../../hooks/useServerData';
import { queryOwnProfile } from '../../services/account.service';
import { joinDetails } from '../../utils/text';

export const MyProfileScreen = () => {
    const { t } = useTranslation();
    return (
        <DetailPage query={useServerData(queryOwnProfile())}>
            {profile => (
                <>
                    <Headline
                        title={profile.name}
                        detail={joinDetails(profile.position, profile.department)}
                    />
                    <ProfileFacts profile={profile} />
                    <Callout text={t('account.profileNote')} />
                </>
            )}
        </DetailPage>
    );
};

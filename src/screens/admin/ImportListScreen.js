import { useTranslation } from 'react-i18next';
import { LinkItem } from '../../components/LinkItem';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';

const KIND_ICONS = {
    people: 'account-multiple-outline',
    'leave-balances': 'umbrella-beach-outline',
    payslips: 'file-document-multiple-outline',
};

export const ImportListScreen = () => {
    const { t } = useTranslation();
    return (
        <Page refreshable={false}>
            <Panel note={t('imports.orderNote')}>
                {Object.entries(KIND_ICONS).map(([kind, icon]) => (
                    <LinkItem
                        key={kind}
                        icon={icon}
                        title={t(`imports.kinds.${kind}.name`)}
                        detail={t(`imports.kinds.${kind}.detail`)}
                        screen="Import"
                        params={{ kind }}
                    />
                ))}
            </Panel>
        </Page>
    );
};

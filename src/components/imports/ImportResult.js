import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ActionButton';
import { Callout } from '../Callout';
import { LinkItem } from '../LinkItem';
import { Page } from '../Page';
import { Panel } from '../Panel';
import { ImportSummary } from './ImportSummary';

const NEXT_STEPS = {
    people: { icon: 'email-fast-outline', screen: 'MemberList' },
    'leave-balances': { icon: 'umbrella-beach-outline', screen: 'LeaveReport' },
    payslips: { icon: 'file-document-multiple-outline', screen: 'OrgPayslipList' },
};

export const ImportResult = ({ request: { kind, params }, result }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Page
            refreshable={false}
            footer={<ActionButton label={t('common.done')} onPress={navigation.goBack} />}
        >
            <Callout
                tone="success"
                title={t(`imports.kinds.${kind}.done`)}
                text={t(`imports.kinds.${kind}.doneText`)}
            />
            <ImportSummary preview={result} />
            <Panel title={t('imports.nextStep')}>
                <LinkItem {...NEXT_STEPS[kind]} params={params} title={t(`imports.kinds.${kind}.next`)} />
            </Panel>
        </Page>
    );
};

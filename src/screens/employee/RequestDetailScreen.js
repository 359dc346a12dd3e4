import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { DetailPage } from '../../components/DetailPage';
import { FactPanel } from '../../components/FactPanel';
import { Headline } from '../../components/Headline';
import { LinkItem } from '../../components/LinkItem';
import { Panel } from '../../components/Panel';
import { RequestActions } from '../../components/requests/RequestActions';
import { RequestDecision } from '../../components/requests/RequestDecision';
import { RequestTimeline } from '../../components/requests/RequestTimeline';
import {
    getRequestTitle,
    isKnownType,
    listFileableTypes,
    REQUEST_TYPE_VIEWS,
    withDraftDetails,
} from '../../components/requests/types';
import { StateMessage } from '../../components/StateMessage';
import { StatusChip } from '../../components/StatusChip';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { useLocalDrafts } from '../../hooks/useLocalDrafts';
import { useServerData } from '../../hooks/useServerData';
import { copyToDraft } from '../../services/draft.service';
import { queryRequest } from '../../services/request.service';

const RequestContent = ({ request }) => {
    const format = useFormat();
    const { t, formatFileSize } = format;
    const home = useHome();
    const { listFacts, Insights } = REQUEST_TYPE_VIEWS[request.type];
    const isSubmitted = Boolean(request.submittedAt);
    const readableRequest = isSubmitted ? request : withDraftDetails(request, home);
    return (
        <>
            <Headline title={getRequestTitle(request, home, t)} detail={request.memberName}>
                <StatusChip status={request.status} />
            </Headline>
            {request.status === 'draft' && (
                <Callout text={t(readableRequest ? 'requests.draftNote' : 'requests.unfinishedDraftNote')} />
            )}
            {readableRequest && <FactPanel facts={listFacts(readableRequest, format)} />}
            {isSubmitted && Insights && <Insights request={request} insights={request.insights} />}
            <Panel title={t('requests.attachments')}>
                {request.attachments.map(file => (
                    <LinkItem
                        key={file.id}
                        icon="paperclip"
                        title={file.name}
                        detail={formatFileSize(file.sizeBytes)}
                        screen="AttachmentViewer"
                        params={{ file }}
                    />
                ))}
            </Panel>
            {isSubmitted && <RequestTimeline request={request} />}
            <RequestActions request={request} />
        </>
    );
};

export const RequestDetailScreen = ({ route, navigation }) => {
    const { t } = useFormat();
    const home = useHome();
    const { id } = route.params;
    const query = useServerData(queryRequest(id));
    const localDraft = useLocalDrafts(query.data ? [query.data] : [])[id];

    if (query.data && !isKnownType(query.data.type)) {
        return <StateMessage icon="update" title={t('requests.needsUpdate')} />;
    }

    const renderFooter = request => {
        if (request.decidableStepId) {
            return <RequestDecision key={request.decidableStepId} stepId={request.decidableStepId} />;
        }
        if (request.memberId !== home.member.id || !listFileableTypes(home).includes(request.type)) {
            return null;
        }
        if (request.status === 'draft') {
            const draft =
                localDraft?.synced === false ? localDraft : { ...copyToDraft(request), id, saved: true };
            return (
                <ActionButton
                    label={t('requests.editDraft')}
                    onPress={() => navigation.navigate('RequestForm', draft)}
                />
            );
        }
        const isCopyable = request.status === 'rejected' || request.status === 'withdrawn';
        return (
            isCopyable && (
                <ActionButton
                    label={t('requests.copy')}
                    onPress={() => navigation.navigate('RequestForm', copyToDraft(request))}
                />
            )
        );
    };

    return (
        <DetailPage query={query} renderFooter={renderFooter}>
            {request => <RequestContent key={request.id} request={request} />}
        </DetailPage>
    );
};

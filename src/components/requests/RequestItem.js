import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { joinDetails } from '../../utils/text';
import { PanelItem } from '../PanelItem';
import { getRequestTitle, isKnownType, REQUEST_TYPE_VIEWS } from './types';

const describeRequest = (request, home, format) => {
    const { t, formatInstant } = format;
    if (!isKnownType(request.type)) {
        return { icon: 'update', title: t('requests.needsUpdate'), summary: [] };
    }
    const { icon, summarize } = REQUEST_TYPE_VIEWS[request.type];
    const summary = request.submittedAt
        ? summarize(request, format)
        : [t('requests.edited', { time: formatInstant(request.updatedAt) })];
    return { icon, title: getRequestTitle(request, home, t), summary };
};

/** A request in a list. One that has a `memberName` leads with that person. Further props go to the PanelItem. */
export const RequestItem = ({ request, ...itemProps }) => {
    const { icon, title, summary } = describeRequest(request, useHome(), useFormat());
    const texts = request.memberName
        ? {
              personName: request.memberName,
              title: request.memberName,
              detail: joinDetails(title, ...summary),
          }
        : { icon, title, detail: joinDetails(...summary) };
    const status = request.overdue ? 'overdue' : request.status;
    return <PanelItem {...texts} status={status} {...itemProps} />;
};

import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { joinDetails } from '../../utils/text';
import { PanelItem } from '../PanelItem';
import { getRequestTitle, REQUEST_TYPE_VIEWS } from './types';

/** A request in a list. One that has a `memberName` leads with that person. Further props go to the PanelItem. */
export const RequestItem = ({ request, ...itemProps }) => {
    const format = useFormat();
    const { icon, summarize } = REQUEST_TYPE_VIEWS[request.type];
    const title = getRequestTitle(request, useHome(), format.t);
    const summary = request.submittedAt
        ? summarize(request, format)
        : [format.t('requests.edited', { time: format.formatInstant(request.updatedAt) })];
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

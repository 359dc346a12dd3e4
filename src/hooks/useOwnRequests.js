import { queryOwnRequests } from '../services/request.service';
import { useIsOnline } from './useIsOnline';
import { useLocalDrafts } from './useLocalDrafts';
import { usePagedList } from './usePagedList';

/** Returns the server's `list`, and `items` with this phone's drafts first, each with its `localDraft`. */
export const useOwnRequests = ({ type, status }) => {
    const list = usePagedList(queryOwnRequests({ type, status }));
    const drafts = useLocalDrafts(list.items);
    const isServerReachable = useIsOnline() && !list.isError;

    const serverItems = list.items.filter(
        ({ id }) => !drafts[id] || (drafts[id].synced && isServerReachable),
    );
    const localItems = Object.values(drafts)
        .filter(draft => !draft.discarded)
        .filter(draft => (!type || draft.type === type) && (!status || status === 'draft'))
        .filter(draft => !serverItems.some(request => request.id === draft.id))
        .sort((first, second) => second.updatedAt - first.updatedAt)
        .map(draft => ({
            id: draft.id,
            type: draft.type,
            status: 'draft',
            updatedAt: draft.updatedAt,
            localDraft: draft,
        }));

    return { list, items: [...localItems, ...serverItems] };
};

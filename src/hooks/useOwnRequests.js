import { useEffect } from 'react';
import { draftStorage, removeLocalDraft } from '../services/draft.service';
import { queryOwnRequests } from '../services/request.service';
import { useSession } from '../store/sessionStore';
import { usePagedList } from './usePagedList';

/** Returns the server's `list`, and `items` with this phone's drafts first, each with its `localDraft`. */
export const useOwnRequests = ({ type, status }) => {
    const session = useSession();
    const list = usePagedList(queryOwnRequests({ type, status }));
    const drafts = draftStorage.useValue();

    // A draft is obsolete once the server has it as submitted or withdrawn, from this phone or another.
    useEffect(() => {
        list.items
            .filter(request => request.status !== 'draft' && drafts?.[request.id])
            .forEach(request => removeLocalDraft(session, request.id));
    }, [list.items, drafts, session]);

    const serverItems = list.items.filter(request => drafts?.[request.id]?.synced !== false);
    const localItems = Object.values(drafts ?? {})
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

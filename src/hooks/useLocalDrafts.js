import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { draftStorage, removeLocalDraft } from '../services/draft.service';
import { useSession } from '../store/sessionStore';

/** Returns this phone's drafts by id, and removes those that the server's `requests` show as submitted or withdrawn. */
export const useLocalDrafts = requests => {
    const session = useSession();
    // A form stores its draft on every key, which must not redraw the screens under it.
    const drafts = draftStorage.useValue({ subscribed: useIsFocused() }) ?? {};
    const obsoleteId = requests.find(({ id, status }) => status !== 'draft' && drafts[id])?.id;

    useEffect(() => {
        if (obsoleteId) {
            removeLocalDraft(session, obsoleteId);
        }
    }, [obsoleteId, session]);
    return drafts;
};

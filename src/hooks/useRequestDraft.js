import { useNavigation } from '@react-navigation/native';
import { cloneDeep } from 'es-toolkit';
import { createContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';
import { getDevice } from '../services/device.service';
import { discardDraft, saveDraft, storeDraft, submitDraft, syncSavedDrafts } from '../services/draft.service';
import { showErrorToast, showToast } from '../services/toast.service';
import { useSession } from '../store/sessionStore';
import { useServerForm } from './useServerForm';

/** Gives a request form's attachment fields {getFile, addFile}. */
export const DraftFilesContext = createContext(null);

/**
 * The form of a request. Every change is stored on the phone as a draft; see draft.service.js.
 * `initialDraft` is {type, values} with the `id` and `files` of a draft that is being reopened.
 */
export const useRequestDraft = (initialDraft, schema) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const session = useSession();
    const [id] = useState(() => initialDraft.id ?? generateId());
    // Read when a field changes, which follows addFile before the next render.
    const files = useRef(initialDraft.files ?? {});

    const getDraft = () => ({
        ...initialDraft,
        id,
        files: files.current,
        values: cloneDeep(form.methods.getValues()),
    });

    // The detail screen under a reopened draft would show the server's outdated copy.
    const closeForm = () => (initialDraft.id ? navigation.popToTop() : navigation.goBack());

    const form = useServerForm({
        schema,
        defaultValues: initialDraft.values,
        submit: () => submitDraft(session, getDraft()),
        successText: t('requests.submitted'),
        onSuccess: request => (request ? navigation.popTo('RequestDetail', { id: request.id }) : closeForm()),
    });

    const storeChange = useEffectEvent(() => storeDraft(session, getDraft()).catch(showErrorToast));
    useEffect(() => form.methods.watch(() => storeChange()).unsubscribe, [form.methods]);
    useEffect(
        () => () => {
            syncSavedDrafts(session).catch(showErrorToast);
        },
        [session],
    );

    const save = async () => {
        const request = await saveDraft(session, getDraft());
        showToast(t(request ? 'requests.draftSaved' : 'requests.draftSavedOnPhone'));
        return request;
    };

    const addFile = async pickedFile => {
        const fileId = generateId();
        files.current = { ...files.current, [fileId]: await getDevice().files.keep(pickedFile) };
        return fileId;
    };

    return {
        form,
        draftFiles: { getFile: fileId => files.current[fileId], addFile },
        save: () => form.complete(save),
        discard: () => form.complete(() => discardDraft(session, getDraft())),
    };
};

import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { runQuery } from '../services/http.service';
import { refreshServerData } from '../services/queryClient';
import { pickSheetFile, queryImportProgress, sendImport } from '../services/spreadsheet.service';
import { showErrorToast } from '../services/toast.service';

const PROGRESS_INTERVAL_MS = 500;

// Choices name columns by letter, so they do not carry over to another file or sheet.
const NO_CHOICES = { sheet: null, columns: {}, confirmNegativeNet: false };

const useSavedFraction = (isSaving, submittedAt) => {
    const query = queryImportProgress();
    const { data } = useQuery({
        queryKey: [query.path, submittedAt],
        queryFn: async () => (await runQuery(query)).savedFraction ?? 0,
        // The server reports null again between its commit and its reply.
        structuralSharing: (previous, current) => Math.max(previous ?? 0, current),
        enabled: isSaving,
        refetchInterval: PROGRESS_INTERVAL_MS,
        gcTime: 0,
    });
    return data ?? 0;
};

/** The state of one import of `kind`. Every change to the file or the choices asks the server for a new preview. */
export const useSheetImport = (kind, initialParams) => {
    const [request, setRequest] = useState({ kind, params: initialParams, file: null, ...NO_CHOICES });
    const [preview, setPreview] = useState(null);
    const [uploadedFraction, setUploadedFraction] = useState(0);
    const upload = useMutation({
        mutationFn: variables => sendImport(variables, setUploadedFraction),
        onSettled: (_result, _error, { commit }) => {
            if (commit) {
                refreshServerData();
            }
        },
    });
    const isSaving = upload.isPending && upload.variables.commit;
    const savedFraction = useSavedFraction(isSaving, upload.submittedAt);

    const send = variables => {
        setUploadedFraction(0);
        upload.mutate(variables, {
            onSuccess: result => setPreview(result),
            // A refused commit carries the preview that explains it.
            onError: ({ body }) => setPreview(body?.columns ? body : null),
        });
    };

    const updateRequest = changes => {
        const nextRequest = { ...request, ...changes };
        setRequest(nextRequest);
        if (nextRequest.file) {
            send({ ...nextRequest, commit: false });
        }
    };

    const pickFile = async () => {
        const file = await pickSheetFile().catch(showErrorToast);
        if (file) {
            setPreview(null);
            updateRequest({ ...NO_CHOICES, file });
        }
    };

    return {
        request,
        preview,
        error: upload.error,
        isRunning: upload.isPending,
        isSaving,
        uploadedFraction,
        savedFraction,
        pickFile,
        updateRequest,
        selectSheet: sheet => updateRequest({ ...NO_CHOICES, sheet }),
        // A new target may be of another type, so it replaces the column's format too.
        selectTarget: (letter, target) =>
            updateRequest({ columns: { ...request.columns, [letter]: { target } } }),
        selectFormat: (letter, format) =>
            updateRequest({
                columns: { ...request.columns, [letter]: { ...request.columns[letter], format } },
            }),
        retry: () => updateRequest({}),
        commit: () => send({ ...request, commit: true }),
    };
};

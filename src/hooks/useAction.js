import { useMutation } from '@tanstack/react-query';
import { refreshServerData } from '../services/queryClient';
import { showErrorToast, showToast } from '../services/toast.service';

/** Wraps a button's asynchronous `perform`: shows its failure or `successText`, and refreshes server data. */
export const useAction = (perform, { successText, onSuccess } = {}) => {
    const { mutate, isPending } = useMutation({
        mutationFn: input => perform(input),
        onError: showErrorToast,
        onSuccess: result => {
            if (successText) {
                showToast(successText);
            }
            onSuccess?.(result);
        },
        onSettled: () => {
            refreshServerData();
        },
    });
    return { run: input => mutate(input), isRunning: isPending };
};

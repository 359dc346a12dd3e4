import { create } from 'zustand';

export const useDialogStore = create(() => ({ openCount: 0 }));

/** Counts a dialog as open, and returns the function that counts it as closed. */
export const registerOpenDialog = () => {
    useDialogStore.setState(state => ({ openCount: state.openCount + 1 }));
    return () => useDialogStore.setState(state => ({ openCount: state.openCount - 1 }));
};

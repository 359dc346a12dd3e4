import { useState } from 'react';

/** The open state of one dialog. `open(subject)` may pass what the dialog is about. */
export const useDialog = () => {
    const [state, setState] = useState(null);
    return {
        isOpen: state !== null,
        subject: state?.subject,
        open: subject => setState({ subject }),
        close: () => setState(null),
    };
};

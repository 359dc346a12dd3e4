import { zodResolver } from '@hookform/resolvers/zod';
import { createParseOptions } from '@rekan/rules/validation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { refreshServerData } from '../services/queryClient';
import { showToast } from '../services/toast.service';
import { describeError } from '../utils/errors';

/** Puts each of the server's field messages beside its field. Returns the message that has no field, if any. */
const showFieldErrors = (form, error) => {
    const entries = Object.entries(error.body?.fields ?? {}).map(([path, message]) => [
        path.replace(/^payload\./, ''),
        message,
    ]);
    const isInForm = ([path]) => path !== '' && form.getValues(path) !== undefined;
    entries.filter(isInForm).forEach(([path, message]) => form.setError(path, { message }));
    return entries.length > 0 ? entries.find(entry => !isInForm(entry))?.[1] : describeError(error);
};

const revalidateInvalidFields = form => {
    const invalidNames = Object.keys(form.getValues()).filter(name => form.getFieldState(name).invalid);
    if (invalidNames.length > 0) {
        form.trigger(invalidNames);
    }
};

/**
 * A react-hook-form form that validates with the zod `schema` and passes the parsed values to `submit`.
 * Returns {methods, submit, complete, failure, isCompleted} for FormPage and FormDialog: `complete(action)`
 * runs another action in place of `submit`, without validation.
 */
export const useServerForm = ({ schema, defaultValues, submit, successText, onSuccess }) => {
    const { t, i18n } = useTranslation();
    const methods = useForm({
        defaultValues,
        resolver: zodResolver(schema, createParseOptions(i18n.language)),
    });
    const [failure, setFailure] = useState(null);
    const [completion, setCompletion] = useState(null);
    const isRunning = useRef(false);

    // react-hook-form revalidates only the changed field, but an error can depend on others.
    useEffect(() => methods.watch(() => revalidateInvalidFields(methods)).unsubscribe, [methods]);

    // Navigation waits for this render, in which the form no longer guards against leaving.
    const handleCompletion = useEffectEvent(result => onSuccess?.(result));
    useEffect(() => {
        if (completion) {
            handleCompletion(completion.result);
        }
    }, [completion]);

    const complete = async action => {
        if (isRunning.current) {
            return;
        }
        isRunning.current = true;
        Keyboard.dismiss();
        setFailure(null);
        try {
            setCompletion({ result: await action() });
        } catch (error) {
            setFailure(showFieldErrors(methods, error));
            AccessibilityInfo.announceForAccessibility(describeError(error));
        } finally {
            isRunning.current = false;
            refreshServerData();
        }
    };

    const submitValues = async values => {
        const result = await submit(values);
        if (successText) {
            showToast(successText);
        }
        return result;
    };

    const announceInvalid = () => AccessibilityInfo.announceForAccessibility(t('common.checkFields'));

    return {
        methods,
        submit: () => methods.handleSubmit(values => complete(() => submitValues(values)), announceInvalid)(),
        complete,
        failure,
        isCompleted: Boolean(completion),
    };
};

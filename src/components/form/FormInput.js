import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../IconAction';
import { TextControl } from './TextControl';

export const FormInput = ({ name, ...controlProps }) => {
    const { field, fieldState } = useController({ name });
    return (
        <TextControl
            ref={field.ref}
            value={field.value ?? ''}
            onChangeText={field.onChange}
            error={fieldState.error}
            {...controlProps}
        />
    );
};

export const FormEmail = props => {
    const { t } = useTranslation();
    return (
        <FormInput
            name="email"
            label={t('common.email')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...props}
        />
    );
};

export const FormCode = props => (
    <FormInput
        name="code"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
        {...props}
    />
);

/** `isNew` marks a password that the user is choosing. */
export const FormPassword = ({ isNew, ...props }) => {
    const { t } = useTranslation();
    const [visible, setVisible] = useState(false);
    return (
        <FormInput
            name="password"
            label={t(isNew ? 'account.newPassword' : 'account.password')}
            hint={isNew ? t('account.passwordHint') : undefined}
            secureTextEntry={!visible}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            trailing={
                <IconAction
                    icon={visible ? 'eye-off-outline' : 'eye-outline'}
                    tone="muted"
                    label={t(visible ? 'account.hidePassword' : 'account.showPassword')}
                    onPress={() => setVisible(!visible)}
                />
            }
            {...props}
        />
    );
};

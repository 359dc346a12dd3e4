import { useController } from 'react-hook-form';
import { Panel } from '../Panel';
import { ToggleItem } from '../ToggleItem';
import { FieldError } from './FieldFrame';

export const FormToggle = ({ name, label, hint }) => {
    const { field, fieldState } = useController({ name });
    return (
        <>
            <Panel>
                <ToggleItem
                    title={label}
                    detail={hint}
                    value={Boolean(field.value)}
                    onChange={field.onChange}
                />
            </Panel>
            <FieldError error={fieldState.error} />
        </>
    );
};

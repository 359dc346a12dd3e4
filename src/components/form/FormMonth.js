import { useController } from 'react-hook-form';
import { Panel } from '../Panel';
import { MonthStepper } from '../PeriodStepper';
import { FieldFrame } from './FieldFrame';

export const FormMonth = ({ name, ...frameProps }) => {
    const { field, fieldState } = useController({ name });
    return (
        <FieldFrame error={fieldState.error} {...frameProps}>
            <Panel>
                <MonthStepper month={field.value} onChange={field.onChange} />
            </Panel>
        </FieldFrame>
    );
};

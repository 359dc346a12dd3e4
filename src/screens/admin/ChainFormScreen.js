import { APPROVING_ROLES } from '@rekan/rules/schemas/people';
import { chainSchema, MAX_CHAIN_STEPS } from '@rekan/rules/schemas/requests';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Callout } from '../../components/Callout';
import { FormItemList } from '../../components/form/FormItemList';
import { FormAmount, FormNumber } from '../../components/form/FormNumber';
import { FormPage } from '../../components/form/FormPage';
import { FormPerson } from '../../components/form/FormPerson';
import { FormSelect } from '../../components/form/FormSelect';
import { FormToggle } from '../../components/form/FormToggle';
import { REQUEST_TYPE_VIEWS } from '../../components/requests/types';
import { useServerForm } from '../../hooks/useServerForm';
import { saveChain } from '../../services/approval.service';
import { toTextOptions } from '../../utils/text';

const schema = chainSchema.extend({ enabled: z.boolean() });

const STEP_KINDS = ['manager', 'role', 'member'];
const NEW_STEP = { kind: 'role', value: 'hr_admin', above: null };

const StepFields = ({ path, thresholdUnit }) => {
    const { t } = useTranslation();
    const { setValue } = useFormContext();
    const kind = useWatch({ name: `${path}.kind` });
    const ThresholdField = thresholdUnit === 'amount' ? FormAmount : FormNumber;
    return (
        <>
            <FormSelect
                name={`${path}.kind`}
                label={t('chains.decidedBy')}
                options={toTextOptions(STEP_KINDS, t, 'chains.kinds')}
                onPick={() => setValue(`${path}.value`, null)}
            />
            {kind === 'role' && (
                <FormSelect
                    name={`${path}.value`}
                    label={t('people.role')}
                    options={toTextOptions(APPROVING_ROLES, t, 'people.roles')}
                />
            )}
            {kind === 'member' && <FormPerson name={`${path}.value`} label={t('people.person')} />}
            {thresholdUnit && (
                <ThresholdField optional name={`${path}.above`} label={t(`chains.above.${thresholdUnit}`)} />
            )}
        </>
    );
};

export const ChainFormScreen = ({ route, navigation }) => {
    const { t } = useTranslation();
    const { type, enabled, steps } = route.params.chain;
    const form = useServerForm({
        schema,
        defaultValues: { enabled, steps: steps.map(step => ({ value: null, above: null, ...step })) },
        submit: values => saveChain(type, values),
        successText: t('common.saved'),
        onSuccess: navigation.goBack,
    });
    return (
        <FormPage form={form}>
            <FormToggle
                name="enabled"
                label={t('chains.enabled')}
                hint={t([`chains.enabledHints.${type}`, 'chains.enabledHints.default'])}
            />
            <FormItemList
                name="steps"
                newItem={NEW_STEP}
                maxCount={MAX_CHAIN_STEPS}
                addLabel={t('chains.addStep')}
                getTitle={number => t('chains.stepNumber', { number })}
            >
                {path => <StepFields path={path} thresholdUnit={REQUEST_TYPE_VIEWS[type].thresholdUnit} />}
            </FormItemList>
            <Callout text={t('chains.note')} />
        </FormPage>
    );
};

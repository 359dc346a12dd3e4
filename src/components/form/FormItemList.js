import { get, useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ActionButton';
import { Panel } from '../Panel';
import { PanelBody } from '../PanelBody';
import { FieldError } from './FieldFrame';

/** An array field: one removable panel for each item, drawn by `children(path, item)`, and a button that adds one. */
export const FormItemList = ({ name, newItem, maxCount, addLabel, getTitle, children }) => {
    const { t } = useTranslation();
    const { fields: items, append, remove } = useFieldArray({ name });
    const error = get(useFormState({ name }).errors, name);
    return (
        <>
            {items.map((item, index) => (
                <Panel
                    key={item.id}
                    title={getTitle(index + 1, item)}
                    link={items.length > 1 && { label: t('common.remove'), onPress: () => remove(index) }}
                >
                    <PanelBody>{children(`${name}.${index}`, item)}</PanelBody>
                </Panel>
            ))}
            <FieldError error={error?.root ?? error} />
            {items.length < maxCount && (
                <ActionButton
                    kind="secondary"
                    icon="plus"
                    label={addLabel}
                    onPress={() => append(newItem, { shouldFocus: false })}
                />
            )}
        </>
    );
};

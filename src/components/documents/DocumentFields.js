import { union } from 'es-toolkit';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWholeList } from '../../hooks/usePagedList';
import { queryDocumentCategories } from '../../services/document.service';
import { FormInput } from '../form/FormInput';
import { FormPerson } from '../form/FormPerson';
import { FormSelect } from '../form/FormSelect';
import { Panel } from '../Panel';
import { ToggleItem } from '../ToggleItem';

const SUGGESTED_CATEGORIES = ['policies', 'contracts', 'forms'];
// Categories are trimmed, so none can equal this.
const NEW_CATEGORY = ' new';

const CategoryField = () => {
    const { t } = useTranslation();
    const { setValue } = useFormContext();
    const [isTyping, setTyping] = useState(false);
    const existingCategories = useWholeList(queryDocumentCategories()).items.map(({ category }) => category);
    if (isTyping) {
        return <FormInput autoFocus name="category" label={t('documents.category')} />;
    }

    const categories = union(
        existingCategories,
        SUGGESTED_CATEGORIES.map(key => t(`documents.categories.${key}`)),
    );
    const options = [
        ...categories.map(value => ({ value, label: value })),
        { value: NEW_CATEGORY, label: t('documents.newCategory') },
    ];
    const handlePick = value => {
        if (value === NEW_CATEGORY) {
            setValue('category', '');
            setTyping(true);
        }
    };
    return (
        <FormSelect name="category" label={t('documents.category')} options={options} onPick={handlePick} />
    );
};

export const DocumentFields = () => {
    const { t } = useTranslation();
    const { setValue } = useFormContext();
    const isForEveryone = useWatch({ name: 'visibleTo' }) === 'all';
    return (
        <>
            <FormInput name="title" label={t('common.title')} />
            <CategoryField />
            <Panel>
                <ToggleItem
                    title={t('documents.forEveryone')}
                    value={isForEveryone}
                    onChange={isOn =>
                        setValue('visibleTo', isOn ? 'all' : null, {
                            shouldDirty: true,
                            shouldValidate: isOn,
                        })
                    }
                />
            </Panel>
            {!isForEveryone && (
                <FormPerson
                    name="visibleTo"
                    label={t('documents.visibleTo')}
                    hint={t('documents.visibleToHint')}
                />
            )}
        </>
    );
};

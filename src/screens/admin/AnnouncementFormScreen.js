import { announcementSchema } from '@rekan/rules/schemas/announcements';
import { useTranslation } from 'react-i18next';
import { FormInput } from '../../components/form/FormInput';
import { FormPage } from '../../components/form/FormPage';
import { FormSelect } from '../../components/form/FormSelect';
import { useWholeList } from '../../hooks/usePagedList';
import { useServerForm } from '../../hooks/useServerForm';
import { postAnnouncement } from '../../services/announcement.service';
import { queryDepartments } from '../../services/people.service';

export const AnnouncementFormScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const departmentOptions = useWholeList(queryDepartments()).items.map(({ department }) => ({
        value: department,
        label: department,
    }));
    const form = useServerForm({
        schema: announcementSchema,
        defaultValues: { title: '', body: '', department: null },
        submit: postAnnouncement,
        successText: t('announcements.posted'),
        onSuccess: navigation.goBack,
    });
    return (
        <FormPage form={form} submitLabel={t('announcements.post')}>
            <FormInput name="title" label={t('common.title')} />
            <FormInput multiline name="body" label={t('announcements.body')} />
            <FormSelect
                name="department"
                label={t('announcements.audience')}
                hint={t('announcements.audienceHint')}
                emptyLabel={t('announcements.everyone')}
                options={departmentOptions}
            />
        </FormPage>
    );
};

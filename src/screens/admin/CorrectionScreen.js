import { correctionSchema } from '@rekan/rules/schemas/attendance';
import { CorrectedTimeFields } from '../../components/attendance/CorrectedTimeFields';
import { FormPage } from '../../components/form/FormPage';
import { Headline } from '../../components/Headline';
import { useFormat } from '../../hooks/useFormat';
import { useServerForm } from '../../hooks/useServerForm';
import { correctAttendance } from '../../services/attendanceRecord.service';

export const CorrectionScreen = ({ route, navigation }) => {
    const { t, formatDate } = useFormat();
    const { member, date, clockIn, clockOut } = route.params;
    const form = useServerForm({
        schema: correctionSchema,
        defaultValues: { clockIn, clockOut, reason: '' },
        submit: values => correctAttendance({ ...values, memberId: member.id, date }),
        successText: t('common.saved'),
        onSuccess: navigation.goBack,
    });
    return (
        <FormPage form={form}>
            <Headline title={member.name} detail={formatDate(date, 'EEEE, d MMMM yyyy')} />
            <CorrectedTimeFields hint={t('attendance.correctionHint')} />
        </FormPage>
    );
};

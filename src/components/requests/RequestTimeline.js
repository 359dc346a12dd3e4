import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { joinDetails } from '../../utils/text';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Panel } from '../Panel';
import { getStatusTone } from '../StatusChip';

const DECISION_ICONS = {
    approved: 'check-circle',
    rejected: 'close-circle',
    skipped: 'minus-circle-outline',
    pending: 'clock-outline',
};

const getActorName = (step, t) => {
    if (step.decidedBy && step.decidedBy !== step.approverId) {
        return t('approvals.decidedFor', { deputy: step.decidedByName, approver: step.approverName });
    }
    return step.approverName ?? t(`approvals.anyOfRole.${step.approverRole}`);
};

const describeStep = (step, { t, formatInstant }) => {
    const { decision, waitingSince, skipReason, decidedAt, comment } = step;
    const entry = {
        icon: DECISION_ICONS[decision],
        tone: getStatusTone(decision),
        title: getActorName(step, t),
        comment,
    };
    if (decision === 'skipped') {
        return { ...entry, detail: t(`approvals.skipped.${skipReason}`) };
    }
    if (decision !== 'pending') {
        return { ...entry, detail: joinDetails(t(`common.statuses.${decision}`), formatInstant(decidedAt)) };
    }
    return waitingSince
        ? { ...entry, detail: t('approvals.waitingSince', { time: formatInstant(waitingSince) }) }
        : { ...entry, icon: 'circle-outline', tone: 'muted', detail: t('approvals.upNext') };
};

const listEntries = ({ status, steps, memberName, submittedAt, updatedAt }, format) => {
    const { t, formatInstant } = format;
    const hadNoApprover = status === 'approved' && steps.every(step => step.decision === 'skipped');
    return [
        {
            icon: 'arrow-up-circle-outline',
            title: memberName,
            detail: joinDetails(t('approvals.submitted'), formatInstant(submittedAt)),
        },
        ...steps.map(step => describeStep(step, format)),
        hadNoApprover && {
            icon: 'check-circle',
            tone: 'success',
            title: t('approvals.noApprover'),
            detail: t('approvals.noApproverText'),
        },
        status === 'withdrawn' && {
            icon: 'undo-variant',
            title: t('common.statuses.withdrawn'),
            detail: formatInstant(updatedAt),
        },
    ].filter(Boolean);
};

export const RequestTimeline = ({ request }) => {
    const format = useFormat();
    const colors = useColors();
    const entries = listEntries(request, format);
    return (
        <Panel title={format.t('approvals.timeline')}>
            <View style={styles.timeline}>
                {entries.map(({ icon, tone, title, detail, comment }, index) => (
                    <View key={index} accessible style={styles.entry}>
                        <View style={styles.rail}>
                            <AppIcon name={icon} tone={tone} />
                            {index < entries.length - 1 && (
                                <View style={[styles.line, { backgroundColor: colors.divider }]} />
                            )}
                        </View>
                        <View style={styles.texts}>
                            <AppText variant="strong">{title}</AppText>
                            <AppText variant="detail" tone="muted">
                                {detail}
                            </AppText>
                            {comment ? <AppText selectable>{`“${comment}”`}</AppText> : null}
                        </View>
                    </View>
                ))}
            </View>
        </Panel>
    );
};

const styles = StyleSheet.create({
    timeline: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
    entry: { flexDirection: 'row', gap: SPACING.md },
    rail: { alignItems: 'center' },
    line: { flex: 1, width: 2, marginVertical: 2 },
    texts: { flex: 1, gap: 2, paddingBottom: SPACING.lg },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';

const STATUSES_BY_TONE = {
    success: ['present', 'approved', 'authorized', 'paid', 'repaid'],
    warning: ['late', 'pending', 'unpaid', 'invited', 'away'],
    danger: ['absent', 'rejected', 'declined', 'overdue', 'retracted'],
};

export const getStatusTone = status =>
    Object.keys(STATUSES_BY_TONE).find(tone => STATUSES_BY_TONE[tone].includes(status)) ?? 'muted';

export const StatusChip = ({ status }) => {
    const { t } = useTranslation();
    const colors = useColors();
    const tone = getStatusTone(status);
    return (
        <View style={[styles.chip, { backgroundColor: colors[`${tone}Soft`] }]}>
            <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
                {t(`common.statuses.${status}`)}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    chip: { borderRadius: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: 3 },
});

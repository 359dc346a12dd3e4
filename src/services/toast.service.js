import { AccessibilityInfo } from 'react-native';
import ToastMessage from 'react-native-toast-message';
import { describeError } from '../utils/errors';

const DURATIONS_MS = { success: 2500, accent: 5000, danger: 6000 };

/** `tone` is "success", "accent" or "danger". */
export const showToast = (text, { tone = 'success', onPress } = {}) => {
    AccessibilityInfo.announceForAccessibility(text);
    ToastMessage.show({
        type: tone,
        text1: text,
        visibilityTime: DURATIONS_MS[tone],
        onPress: () => {
            ToastMessage.hide();
            onPress?.();
        },
    });
};

export const showErrorToast = error => showToast(describeError(error), { tone: 'danger' });

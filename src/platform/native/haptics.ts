import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticKind, Haptics } from '@/platform/haptics';

const FEEDBACK_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export const haptics: Haptics = { trigger: (kind) => trigger(FEEDBACK_TYPES[kind]) };

import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import noop from 'lodash/noop';
import type { Haptics } from '@/services';

const FEEDBACK_PLAYERS = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playFeedback: (kind) => void FEEDBACK_PLAYERS[kind]().catch(noop),
};

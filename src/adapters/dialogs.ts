import { AccessibilityInfo, Alert, Platform } from 'react-native';
import Toast from 'react-native-simple-toast';
import type { Dialogs } from '@/services';

export const dialogs: Dialogs = {
  showToast(message) {
    Toast.show(message, Toast.LONG);
    // TalkBack reads Android's toasts. On iOS a toast is a plain view.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  },
  confirmAction: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) =>
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        // Android's back button dismisses the dialog without pressing a button.
        { cancelable: true, onDismiss: () => resolve(false) },
      ),
    ),
};

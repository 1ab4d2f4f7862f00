import { Pressable, StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';
import type { Dialogs } from '@/services';
import {
  floatingShadow,
  maxFontScale,
  palettes,
  radius,
  sizes,
  spacing,
  typography,
} from '@/theme';
import { useDisplayState } from './display';
import { Overlay } from './views/Overlay';

const TOAST_DURATION_MS = 3500;
/** The system's dialogs scroll when the text is large, and these do not. */
const TEXT_PROPS = { maxFontSizeMultiplier: maxFontScale.title };

type Question = Parameters<Dialogs['confirmAction']>[0] & { resolve(answer: boolean): void };

const useDialogState = create<{ question?: Question; toast?: { message: string } }>(() => ({}));

export const dialogs: Dialogs = {
  showToast(message) {
    const toast = { message };
    useDialogState.setState({ toast });
    setTimeout(() => {
      if (useDialogState.getState().toast === toast) useDialogState.setState({ toast: undefined });
    }, TOAST_DURATION_MS);
  },
  confirmAction: (question) =>
    new Promise((resolve) => useDialogState.setState({ question: { ...question, resolve } })),
};

/** Draws what the system would. It is outside `<Root>`, so it cannot use the app's components. */
export function DialogHost() {
  const { question, toast } = useDialogState();
  const colors = palettes[useDisplayState().colorScheme];

  function renderButton(label: string, answer: boolean, color: string) {
    return (
      <Pressable
        role="button"
        onPress={() => answerQuestion(answer)}
        style={[styles.button, { backgroundColor: colors.surfaceRaised }]}
      >
        <Text {...TEXT_PROPS} style={[typography.bodyStrong, { color, textAlign: 'center' }]}>
          {label}
        </Text>
      </Pressable>
    );
  }

  function answerQuestion(answer: boolean) {
    useDialogState.setState({ question: undefined });
    question?.resolve(answer);
  }

  return (
    <>
      {question && (
        <Overlay placement="center" onDismiss={() => answerQuestion(false)}>
          <View
            role="alertdialog"
            aria-label={question.title}
            style={[styles.dialog, { backgroundColor: colors.surface }]}
          >
            <Text {...TEXT_PROPS} style={[typography.bodyStrong, { color: colors.text }]}>
              {question.title}
            </Text>
            <Text
              {...TEXT_PROPS}
              style={[typography.label, styles.message, { color: colors.textSecondary }]}
            >
              {question.message}
            </Text>
            {renderButton(
              question.confirmLabel,
              true,
              question.isDestructive ? colors.error : colors.info,
            )}
            {renderButton(question.cancelLabel, false, colors.text)}
          </View>
        </Overlay>
      )}
      {toast && (
        <Text
          {...TEXT_PROPS}
          role="status"
          style={[styles.toast, { color: colors.background, backgroundColor: colors.text }]}
        >
          {toast.message}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dialog: { width: 290, gap: spacing.sm, padding: spacing.margin, borderRadius: 32 },
  message: { marginBottom: spacing.sm },
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  toast: {
    ...typography.labelStrong,
    position: 'absolute',
    zIndex: 10_000,
    bottom: 120,
    alignSelf: 'center',
    maxWidth: '86%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    textAlign: 'center',
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
});

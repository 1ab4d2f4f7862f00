import {
  createContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '@/theme';

export type FormScrollViewHandle = { scrollToTop(): void; scrollToFirstError(): void };

type ViewInstance = ComponentRef<typeof View>;

/** Each mounted `FieldError` adds its view to the set of the form around it. */
export const ErrorViewsContext = createContext<Set<ViewInstance> | null>(null);

/** Leaves the field and its label visible above the error. */
const ERROR_SCROLL_MARGIN = 140;

/** Leaves room under the focused field for its error or first suggestions, and the footer. */
const KEYBOARD_CLEARANCE = 160;

function measureOffset(view: ViewInstance, ancestor: ViewInstance): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_x, y) => resolve(y)));
}

/** A screen's scrolling content, with margins. It keeps the focused field above the keyboard. */
export function FormScrollView({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<FormScrollViewHandle>;
}) {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const contentView = useRef<ViewInstance>(null);
  const [errorViews] = useState(() => new Set<ViewInstance>());
  const [errorScrollCount, setErrorScrollCount] = useState(0);
  const isMotionReduced = useReducedMotion();

  // A closing keyboard moves the content, so both wait until it has closed.
  useImperativeHandle(
    ref,
    () => ({
      scrollToTop() {
        const scroll = () => scrollView.current?.scrollTo({ y: 0, animated: false });
        scroll();
        void KeyboardController.dismiss().then(scroll);
      },
      // The effect below scrolls once the errors set in the same event have rendered.
      scrollToFirstError() {
        void KeyboardController.dismiss().then(() => setErrorScrollCount((count) => count + 1));
      },
    }),
    [],
  );

  useEffect(() => {
    const content = contentView.current;
    if (errorScrollCount === 0 || errorViews.size === 0 || !content) return;
    void Promise.all([...errorViews].map((view) => measureOffset(view, content))).then(
      (offsets) => {
        const y = Math.max(0, Math.min(...offsets) - ERROR_SCROLL_MARGIN);
        scrollView.current?.scrollTo({ y, animated: !isMotionReduced });
      },
    );
  }, [errorScrollCount, errorViews, isMotionReduced]);

  return (
    <KeyboardAwareScrollView
      ref={scrollView}
      bottomOffset={KEYBOARD_CLEARANCE}
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.container}
    >
      <View ref={contentView} collapsable={false} style={styles.content}>
        <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.margin,
  },
});

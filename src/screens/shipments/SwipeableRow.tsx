import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/contexts/services';
import { useColors } from '@/contexts/settings';
import { maxFontScale, radius, spacing, type Tone } from '@/theme';

export type SwipeAction = { label: string; icon: IconName; tone: Tone; onPress(): void };

type Props = { rowId: string; action: SwipeAction; children(isSwiped: boolean): ReactNode };

/** Reveals `action` on a swipe to the left. */
export function SwipeableRow({ rowId, action, children }: Props) {
  const colors = useColors();
  const { haptics } = useServices();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  // The list recycles this view for other rows.
  useEffect(() => {
    swipeable.current?.reset();
    return () => setIsOpen(false);
  }, [rowId]);

  function runAction() {
    // Not `close`, whose animation would stop when the action covers this screen.
    swipeable.current?.reset();
    setIsOpen(false);
    action.onPress();
  }

  const renderAction = () => (
    <View aria-hidden={!isOpen} style={styles.actionFrame}>
      <Touchable
        aria-label={action.label}
        onPress={runAction}
        style={[styles.action, { backgroundColor: colors[`${action.tone}Fill`] }]}
      >
        <Icon name={action.icon} size={24} color={action.tone} />
        <Text variant="labelStrong" color={action.tone} maxFontSizeMultiplier={maxFontScale.title}>
          {action.label}
        </Text>
      </Touchable>
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillOpen={() => haptics.playFeedback('selection')}
      onSwipeableClose={() => setIsOpen(false)}
      containerStyle={styles.container}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radius.card },
  actionFrame: { paddingLeft: spacing.sm },
  action: {
    flex: 1,
    width: 104,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});

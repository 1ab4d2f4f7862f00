import { use, useEffect, useRef, type ComponentRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { ErrorViewsContext } from './FormScrollView';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

/** Renders nothing without a message. */
export function FieldError({ message }: { message?: string }) {
  const view = useRef<ComponentRef<typeof View>>(null);
  const errorViews = use(ErrorViewsContext);
  useAnnouncement(message);

  useEffect(() => {
    const errorView = view.current;
    if (!errorView) return;
    errorViews?.add(errorView);
    return () => void errorViews?.delete(errorView);
  }, [errorViews, message]);

  if (!message) return null;
  return (
    <View ref={view} role="alert" collapsable={false} style={styles.error}>
      <Icon name="alert-circle" size={17} color="error" />
      <Text variant="labelStrong" color="error">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xs },
});

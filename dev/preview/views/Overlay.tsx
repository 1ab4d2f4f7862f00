import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

type Props = { placement: 'center' | 'flex-end'; onDismiss(): void; children: ReactNode };

/** A modal over a scrim. A click on the scrim or the Escape key dismisses it. */
export function Overlay({ placement, onDismiss, children }: Props) {
  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={[styles.container, { justifyContent: placement }]}>
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.45)' },
});

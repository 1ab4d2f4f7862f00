import { useEffect, useState } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useServices } from '@/contexts/services';
import type { Stroke } from '@/domain/signature/strokes';
import type { Signature } from '@/domain/types';
import { Screen } from '../Screen';
import { useConfirmDiscard } from '../use-confirm-discard';
import { PrivacyNotice } from './PrivacyNotice';
import { SignatureForm, type SignatureFormProps } from './SignatureForm';

/** A full-screen landscape modal, open while mounted. A new `role` starts a new signature. */
export function SignaturePad(props: SignatureFormProps) {
  const { display } = useServices();
  const confirmDiscard = useConfirmDiscard();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [showsNotice, setShowsNotice] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    // A tablet in split view refuses the lock, and the pad works in portrait too.
    display.lockOrientation('landscape').catch(() => undefined);
    return () => void display.lockOrientation('portrait').catch(() => undefined);
  }, [display]);

  function acceptSignature(signature: Signature) {
    setStrokes([]);
    props.onAccept(signature);
  }

  async function closePad() {
    if (strokes.length === 0 || (await confirmDiscard())) props.onClose();
  }

  return (
    <Modal
      animationType="fade"
      presentationStyle="fullScreen"
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={showsNotice ? () => setShowsNotice(false) : closePad}
    >
      {/* A modal is a window of its own, with its own insets. */}
      <SafeAreaProvider>
        <Screen>
          <View style={styles.fill}>
            <View aria-hidden={showsNotice} style={styles.fill}>
              <SignatureForm
                key={props.role}
                {...props}
                strokes={strokes}
                onChangeStrokes={setStrokes}
                onAccept={acceptSignature}
                onClose={closePad}
                onShowNotice={() => setShowsNotice(true)}
              />
            </View>
            {showsNotice && <PrivacyNotice onClose={() => setShowsNotice(false)} />}
          </View>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

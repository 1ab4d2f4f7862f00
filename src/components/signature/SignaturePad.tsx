import { useEffect, useState } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useServices } from '@/contexts/services';
import { Screen } from '../Screen';
import { PrivacyNotice } from './PrivacyNotice';
import { SignatureForm, type SignatureFormProps } from './SignatureForm';

/** A full-screen landscape modal, open while mounted. A new `role` starts a new signature. */
export function SignaturePad(props: SignatureFormProps) {
  const { display } = useServices();
  const [showsNotice, setShowsNotice] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    // A tablet in split view refuses the lock, and the pad works in portrait too.
    display.lockOrientation('landscape').catch(() => undefined);
    return () => void display.lockOrientation('portrait').catch(() => undefined);
  }, [display]);

  return (
    <Modal
      animationType="fade"
      presentationStyle="fullScreen"
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={showsNotice ? () => setShowsNotice(false) : props.onClose}
    >
      {/* A modal is a window of its own, with its own insets. */}
      <SafeAreaProvider>
        <Screen>
          <View style={styles.fill}>
            <View aria-hidden={showsNotice} style={styles.fill}>
              <SignatureForm
                key={props.role}
                {...props}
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

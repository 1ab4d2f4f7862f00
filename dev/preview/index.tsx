import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import { useControls } from '../controls';
import { storeSession } from '../store-session';
import { ControlPanel } from './ControlPanel';
import { DialogHost } from './dialogs';
import { emulateFontScale } from './font-scale';
import { createPreviewServices } from './services';

async function startPreview() {
  const testSetup = await window.getTestSetup?.();
  const services = createPreviewServices(testSetup);
  if (testSetup && testSetup.fontScale !== 1) emulateFontScale(testSetup.fontScale);
  if (testSetup?.session) await storeSession(services, testSetup.session);
  useControls.setState(testSetup?.controls ?? {});

  registerRootComponent(() => (
    <>
      <Root services={services} />
      <DialogHost />
      {!testSetup && <ControlPanel />}
    </>
  ));
  window.setControls = useControls.setState;
}

void startPreview();

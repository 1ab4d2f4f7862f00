import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useControls } from '../controls';
import { storeSession } from '../store-session';
import { ControlPanel } from './ControlPanel';
import { DialogHost } from './dialogs';
import { PreviewRoot } from './PreviewRoot';
import { createPreviewServices } from './services';

async function startPreview() {
  const testSetup = await window.getTestSetup?.();
  const services = createPreviewServices(testSetup?.clockOffsetMs);
  if (testSetup?.session) await storeSession(services, testSetup.session);
  useControls.setState(testSetup?.controls ?? {});

  registerRootComponent(() => (
    <>
      <PreviewRoot services={services} />
      <DialogHost />
      {!testSetup && <ControlPanel />}
    </>
  ));
  window.setControls = useControls.setState;
}

void startPreview();

import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createNativeServices } from '@/adapters';
import { registerUploadTask } from '@/adapters/upload-task';
import { Root } from '@/Root';
import { CONTROL_MENUS } from '../control-menus';
import { applyControls, useControls, type Controls } from '../controls';

/** A dev menu item is a button, so each press selects the next option. */
function showControlsInDevMenu(controls: Controls) {
  void registerDevMenuItems(
    CONTROL_MENUS.map(({ title, labels, getSelectedLabel, selectOption }) => {
      const label = getSelectedLabel(controls);
      const nextLabel = labels[(labels.indexOf(label) + 1) % labels.length] ?? label;
      return { name: `${title}: ${label}`, callback: () => selectOption(nextLabel) };
    }),
  );
}

const services = applyControls(createNativeServices({ allowsHttpUrls: true }));

showControlsInDevMenu(useControls.getState());
useControls.subscribe(showControlsInDevMenu);
void preventAutoHideAsync();
registerUploadTask(services);
registerRootComponent(() => <Root services={services} />);

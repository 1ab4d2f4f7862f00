import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createNativeServices } from '@/adapters';
import { registerUploadTask } from '@/adapters/upload-task';
import { Root } from '@/Root';

const services = createNativeServices();

void preventAutoHideAsync();
registerUploadTask(services);
registerRootComponent(() => <Root services={services} />);

import NetInfo from '@react-native-community/netinfo';
import type { Network } from '@/services';

// By default NetInfo polls a Google URL to test the connection. The app's own requests do that.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // `isConnected` is null while unknown, and a request is then worth trying.
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
};

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  /** Calls `listener(isOnline)` with the current state and each change. Returns `unsubscribe`. */
  subscribe(listener) {
    const handleState = ({ isConnected }) => listener(isConnected !== false);
    getNetworkStateAsync().then(handleState);
    const subscription = addNetworkStateListener(handleState);
    return () => subscription.remove();
  },
};

import { Linking } from 'react-native';

// The launch URL stays available for the life of the process, but must be followed only once.
let isLaunchUrlHandled = false;

export const links = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),

  /** Calls `listener(url)` for each link, including one that launched the app. Returns `unsubscribe`. */
  subscribe(listener) {
    if (!isLaunchUrlHandled) Linking.getInitialURL().then((url) => url && listener(url));
    isLaunchUrlHandled = true;
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

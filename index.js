import './app/polyfills';

import { registerRootComponent } from 'expo';

import { App } from './app/App';
import { createServices } from './app/services/createServices';
import { deviceServices } from './app/services/device';
import { installBackgroundTask } from './app/services/device/backgroundTask';
import { runBackgroundRefresh } from './app/services/sync/runBackgroundRefresh';

const services = createServices(deviceServices);

installBackgroundTask({
  onRun: () => runBackgroundRefresh(services),
  onExpire: services.syncLock.abortSync,
});

registerRootComponent(() => <App services={services} />);

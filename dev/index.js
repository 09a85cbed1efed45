import '../app/polyfills';
import './installCryptoPolyfill';

import { registerRootComponent } from 'expo';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../app/App';
import { createServices } from '../app/services/createServices';
import { deviceServices } from '../app/services/device';

import { DevPanel } from './panel/DevPanel';
import { standIns } from './standIns';

const services = createServices({ ...deviceServices, ...standIns });

function DevRoot() {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <View style={styles.root}>
      <App key={launchCount} services={services} />
      <DevPanel services={services} onRestart={() => setLaunchCount(launchCount + 1)} />
    </View>
  );
}

registerRootComponent(DevRoot);

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});

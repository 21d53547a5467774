import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { syncInBackground } from './device/backgroundSync.js';
import { device } from './device/index.js';

syncInBackground(device);
registerRootComponent(() => <App device={device} />);

import '@expo/metro-runtime';
import { App } from '@scanstead/mobile/App.js';
import { registerRootComponent } from 'expo';
import { device } from './device.js';

registerRootComponent(() => <App device={device} />);

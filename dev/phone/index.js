import '@expo/metro-runtime';
import { App } from '@scanstead/mobile/App.js';
import { registerRootComponent } from 'expo';
import { showLabels } from './camera/scene.js';
import { device } from './device.js';

// Browser tests choose what the camera sees through this.
globalThis.standInCamera = { show: showLabels };

registerRootComponent(() => <App device={device} />);

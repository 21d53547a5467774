import { parentPort } from 'node:worker_threads';
import { takeInScans } from '@scanstead/core/intake/takeInScans.js';

parentPort.on('message', (given) => parentPort.postMessage(takeInScans(...given)));

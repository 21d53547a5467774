import { parentPort } from 'node:worker_threads';
import { takeInScans } from '@scanstead/core/intake/takeInScans.js';
import { decideScan } from '@scanstead/core/verdict/decideScan.js';
import { possibleCodesOfEach } from '@scanstead/core/verdict/matching.js';

const FUNCTIONS = { decideScan, possibleCodesOfEach, takeInScans };

parentPort.on('message', ({ name, given }) => parentPort.postMessage(FUNCTIONS[name](...given)));

import { parentPort, workerData } from 'node:worker_threads';
import { drawSheets } from './drawSheets.js';

parentPort.postMessage(drawSheets(workerData.rows, workerData.choices));

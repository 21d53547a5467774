import { readCodes, startCodeReader } from './readCodes.js';
import { serveJobs } from './serveJobs.js';

startCodeReader().then(() => serveJobs({ readCodes }));

// The fault test at any size: npm run test:faults -- SCANS SEED
import { simulate } from './simulate.js';

const SERVER_RESTARTS = 20;
const [scans = 100_000, seed = Date.now()] = process.argv.slice(2).map(Number);

const { misfortunes, figures, breaches } = await simulate({
  scans,
  seed,
  serverRestarts: SERVER_RESTARTS,
});
console.log({ seed, misfortunes, figures, breaches });
process.exitCode = Object.values(breaches).flat().length === 0 ? 0 : 1;

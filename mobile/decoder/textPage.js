import { serveJobs } from './serveJobs.js';
import { readText } from './text/readText.js';

serveJobs({ readText });

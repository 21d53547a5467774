// npm run check-release: builds what a store release is made from, and looks inside.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findStrayModules } from './bundles.js';
import { generateNativeProjects } from './nativeProjects.js';
import { findUnusedPermissions } from './permissions.js';
import { findMissingStoreNeeds } from './storeNeeds.js';

const BUILD_SETTINGS = { SERVER_URL: 'https://scanstead.example' };

const folder = await mkdtemp(join(tmpdir(), 'scanstead-release-'));
try {
  const projects = await generateNativeProjects(join(folder, 'project'), BUILD_SETTINGS);
  const problems = [
    ...findUnusedPermissions(projects),
    ...findMissingStoreNeeds(projects),
    ...(await findStrayModules(join(folder, 'bundles'), BUILD_SETTINGS)),
  ];
  console.log(problems.join('\n') || 'The iOS and Android bundles and manifests are in order.');
  process.exitCode = problems.length > 0 ? 1 : 0;
} finally {
  await rm(folder, { recursive: true });
}

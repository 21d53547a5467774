import { PLANS } from '@scanstead/core/schemas/organisation.js';
import { readConfig } from './config.js';
import { createPool } from './db/pool.js';
import { findOrganisation, updatePlan } from './organisations/queries.js';
import { findLogin } from './users/queries.js';

const USAGE = `Usage: npm run set-plan -- ADMIN_EMAIL ${PLANS.join('|')}`;

async function setPlan(adminEmail, plan) {
  if (!adminEmail || !PLANS.includes(plan)) throw new Error(USAGE);
  const pool = createPool(readConfig(process.env).DATABASE_URL);
  try {
    const admin = (await findLogin(pool, adminEmail))?.user;
    if (admin?.role !== 'admin') {
      throw new Error(`No administrator has the username ${adminEmail}.`);
    }
    await updatePlan(pool, admin.orgId, plan);
    const { name } = await findOrganisation(pool, admin.orgId, new Date());
    console.log(`${name} is now on the ${plan} plan.`);
  } finally {
    await pool.end();
  }
}

try {
  await setPlan(...process.argv.slice(2));
} catch (error) {
  console.error(error.message || error.code);
  process.exitCode = 1;
}

import { expect, test } from 'vitest';
import { adminWithService, newOperator } from '../../support/callers.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();

async function operatorWithColleaguesScan(fields) {
  const { admin, service } = await adminWithService(server, fields);
  await admin.scan(service, 'A1');
  const operator = await newOperator(server, admin, [service]);
  return { operator, path: `/services/${service.id}/accepted-scans` };
}

test("an operator gets colleagues' codes where duplicates are told by them", async () => {
  const { operator, path } = await operatorWithColleaguesScan({ duplicates: 'reject' });

  const { scans } = await operator.get(path);

  expect(scans).toMatchObject([{ code: 'A1' }]);
});

test("an operator cannot read colleagues' codes where no verdict needs them", async () => {
  const { operator, path } = await operatorWithColleaguesScan({ duplicates: 'allow' });

  await expect(operator.get(path)).rejects.toMatchObject({ code: 'not_found' });
});

import { beforeAll, describe, expect, test } from 'vitest';
import { recordTraffic } from '../../support/networks.js';
import { phoneFor } from '../../support/phone.js';
import { serverForTests } from '../../support/server.js';
import { insertScansSql, newVenue } from '../../support/venue.js';

const TICKET_COUNT = 100_000;
const server = serverForTests();

describe('with 100,000 values and 100,000 earlier scans on the phone', () => {
  let venue;
  let gate;
  let usedTickets;

  beforeAll(async () => {
    venue = await newVenue(server, TICKET_COUNT);
    const { rows } = await server.db.query(
      `${insertScansSql(venue, TICKET_COUNT)} returning value`,
    );
    usedTickets = new Set(rows.map(({ value }) => value));
    gate = await phoneFor(server, venue.admin);
  });

  async function scanOffline(isWanted) {
    await gate.goOffline();
    return gate.scan(venue.service, venue.rows.findLast(isWanted).value);
  }

  test('one changed row costs a download of that row', async () => {
    const row = { value: venue.rows[0].value, response: 'Upgraded' };
    await venue.admin.post(`/databases/${venue.service.databaseId}/values`, { values: [row] });
    const traffic = recordTraffic(gate);

    await gate.sync();

    const downloads = traffic.filter(({ request }) => request.url.endsWith('/values'));
    expect(downloads.map(({ reply }) => JSON.parse(reply.data).values)).toMatchObject([[row]]);
  });

  test('an unused ticket is valid offline', async () => {
    expect((await scanOffline(({ value }) => !usedTickets.has(value))).result).toBe('valid');
  });

  test('a used ticket is a duplicate offline', async () => {
    expect((await scanOffline(({ value }) => usedTickets.has(value))).result).toBe('duplicate');
  });
});

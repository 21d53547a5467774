import { day, dayAt, minutesAgo, personName, pick, row, times } from '../sampleData.js';

const ticketCode = (index) => `T-${1001 + index}`;
const badgeCode = (index) => `B${10 + index}`;
const atGate = (gate, by) => ({ station: gate, input: { gate }, by });
const GATES = [
  atGate('North gate', 'sam'),
  atGate('North gate', 'sam'),
  atGate('South gate', 'robin'),
];

export const guestList = {
  service: { name: 'Guest list', validation: 'database' },
  rows: [
    row('A100', 'Ada Lovelace, table 4'),
    row('A101', 'Alan Turing, table 2'),
    row('B77', 'Grace Hopper, table 1'),
    { ...row('A102', 'Cancelled'), status: 'invalid' },
  ],
  scans: [
    { value: 'A101', scannedAt: minutesAgo(50) },
    { value: 'A101', scannedAt: minutesAgo(42) },
    { value: 'A102', scannedAt: minutesAgo(30) },
  ],
};

export const festivalGates = {
  service: {
    name: 'Festival gates',
    use: 'tickets',
    settings: {
      gates: 'North gate\nSouth gate\nStage door: Backstage',
      passOuts: true,
      capacity: 800,
      emptyAt: '',
    },
  },
  rows: [
    row('T1', 'Ada Lindgren', { type: 'Weekend' }),
    { ...row('T2', 'Tom Berg', { type: 'Weekend' }), status: 'invalid', reason: 'Refunded' },
    row('T3', 'Omar Haddad', { type: 'Day ticket', validFrom: day(30), validUntil: day(30) }),
    row('T4', 'Priya Nair', { type: 'Backstage' }),
    ...times(898, (index) =>
      row(ticketCode(index), personName(index), {
        type: pick(['Weekend', 'Weekend', 'Day ticket'], index),
      }),
    ),
  ],
  scans: [
    // The queue grows as the first act nears.
    ...times(412, (index) => ({
      value: ticketCode(index),
      scannedAt: minutesAgo(330 - 16 * Math.sqrt(index)),
      ...pick(GATES, index),
    })),
    ...times(6, (index) => ({
      value: ticketCode(index * 7),
      scannedAt: minutesAgo(100 - index * 9),
      ...pick(GATES, index),
    })),
    ...times(14, (index) => ({
      value: ticketCode(100 + index),
      scannedAt: minutesAgo(70 - index * 4),
      station: 'North gate',
      input: { gate: 'North gate', direction: 'Out' },
    })),
    ...['T2', 'T3', 'T-9999'].map((value, index) => ({
      value,
      scannedAt: minutesAgo(80 - index * 11),
      ...pick(GATES, index),
    })),
    {
      value: ticketCode(3),
      scannedAt: minutesAgo(40),
      offline: true,
      result: 'valid',
      response: personName(3),
      ...GATES[2],
    },
  ],
};

const atDoor = (value, direction, minutes) => ({
  value,
  input: { direction },
  scannedAt: minutesAgo(minutes),
  station: 'Lab door',
});

export const labDoor = {
  service: { name: 'Lab door', use: 'access', settings: { zone: 'Lab' } },
  rows: [
    row('B1', 'Ada Lindgren', { zones: 'Lab, Office' }),
    row('B2', 'Omar Haddad', { zones: 'Office' }),
    row('B3', 'Priya Nair', { zones: 'Lab', validUntil: day(-7) }),
    ...times(14, (index) => row(badgeCode(index), personName(index), { zones: 'Lab' })),
  ],
  scans: [
    ...times(14, (index) => atDoor(badgeCode(index), 'In', 400 - index * index * 2)),
    ...times(8, (index) => atDoor(badgeCode(index), 'Out', 180 - index * 20)),
    atDoor('B2', 'In', 250),
    atDoor('B3', 'In', 130),
    atDoor(badgeCode(9), 'In', 45),
  ],
};

const ROSTER = ['Ada Lindgren', 'Omar Haddad', ...times(6, personName)].map((name, index) =>
  row(`E${index + 1}`, name, { team: pick(['Kitchen', 'Front of house'], index) }),
);

/** Each day one of the regulars is absent. Yesterday another forgot to clock out. */
function shiftsOn(daysBack) {
  const regulars = ROSTER.slice(2);
  return regulars
    .filter((person) => person !== pick(regulars, daysBack))
    .flatMap(({ value }, index) => {
      const clockIn = { value, scannedAt: dayAt(-daysBack, '07:50', index * 4) };
      const clockOut = { value, scannedAt: dayAt(-daysBack, '15:00', index * daysBack * 7) };
      return daysBack === 1 && index === 0 ? [clockIn] : [clockIn, clockOut];
    });
}

export const timeClock = {
  service: { name: 'Time clock', use: 'attendance' },
  rows: ROSTER,
  scans: times(7, shiftsOn).flat(),
};

import { day, dayAt, minutesAgo, personName, pick, PICTURE, row, times } from '../sampleData.js';

const ROUND_MINUTES = 120;
const CHECKPOINTS = [
  row('C1', 'Main entrance', { instructions: 'Check that both doors are locked' }),
  row('C2', 'Loading dock', {
    instructions: 'Try the roller gate',
    lat: '52.5200',
    lng: '13.4050',
    radius: '50',
  }),
  row('C3', 'Server room', { instructions: 'It must be under 24 °C' }),
];

/** Counted from yesterday's first round. Some are skipped, cut short or scanned from afar. */
function scansOfRound(round) {
  const visited = CHECKPOINTS.slice(0, pick([3, 3, 2, 3, 0, 3, 3], round));
  return visited.map(({ value }, index) => ({
    value,
    scannedAt: dayAt(-1, '00:00', round * ROUND_MINUTES + 90 + index * 8),
    lat: round % 5 === 3 ? 52.522 : 52.5201,
    lng: 13.405,
    answers:
      round % 12 === 1 && index === 1
        ? { incident: 'The roller gate was open', incidentPhoto: PICTURE }
        : {},
  }));
}

export const sitePatrol = {
  service: { name: 'Site patrol', use: 'patrols', settings: { roundMinutes: ROUND_MINUTES } },
  rows: CHECKPOINTS,
  scans: times(24, scansOfRound).flat(),
};

function visitorBadge(index) {
  const [first, last] = personName(index).split(' ');
  const company = pick(['Brightmill', 'Oakhaven', 'Pinecraft', 'Riverton'], index);
  return `MECARD:N:${last},${first};ORG:${company};EMAIL:${first}@${company}.example;;`;
}

export const tradeFair = {
  service: { name: 'Trade fair stand', use: 'leads' },
  rows: [row('BADGE-204', 'Priya Nair', { company: 'Nair Foods', title: 'Buyer' })],
  scans: [
    ...times(15, (index) => ({
      value: visitorBadge(index % 12),
      scannedAt: minutesAgo(360 - index * 22),
      by: pick(['sam', 'robin'], index),
      answers: {
        rating: pick(['Warm', 'Hot', 'Cold', 'Warm', 'Hot'], index),
        consent: pick(['Yes', 'Yes', 'No'], index),
      },
    })),
    {
      value: 'MECARD:N:Okafor,Ben;ORG:Northwind;EMAIL:ben@northwind.example;;',
      scannedAt: minutesAgo(35),
      by: 'robin',
      answers: { rating: 'Hot', consent: 'Yes', notes: 'Wants a quote for three sites' },
    },
  ],
};

const STORES = ['Harbour', 'Old Town', 'Harbour', 'Station', 'Old Town'];
const inStore = (value, index) => ({
  value,
  scannedAt: minutesAgo(7000 - index * 170),
  station: pick(STORES, index),
});

export const cafeCoupons = {
  service: { name: 'Café coupons', use: 'coupons', settings: { rewardStamps: 9 } },
  rows: [
    row('K3', '5.00 off any meal', { uses: '3', worth: '5.00' }),
    row('K0', 'A free coffee', { worth: '3.20', validUntil: day(-10) }),
    row('L1', 'Ada Lindgren', { stamps: '8' }),
    ...times(30, (index) => row(`K-${101 + index}`, 'A free coffee', { worth: '3.20' })),
    ...times(4, (index) => row(`L${2 + index}`, personName(index), { stamps: '0' })),
  ],
  scans: [
    ...times(24, (index) => inStore(`K-${101 + (index % 22)}`, index)),
    ...times(25, (index) =>
      inStore(pick(['L2', 'L3', 'L2', 'L4', 'L2', 'L5', 'L3'], index), index),
    ),
    { ...inStore('L2', 30), input: { action: 'Reward' } },
  ],
};

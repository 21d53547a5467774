import { describe, expect, test } from 'vitest';
import { listMaker } from '../../support/databaseRows.js';
import { serverForTests } from '../../support/server.js';

const server = serverForTests();
const newDatabase = listMaker(server);

async function proposalFor(useCaseId, ...lines) {
  const list = await newDatabase(useCaseId);
  const { mapping, ...preview } = await list.preview(lines.join('\n'));
  const columns = Object.fromEntries(mapping.columns.map(({ name, heading }) => [name, heading]));
  return { ...preview, ...mapping, columns };
}

describe('the code', () => {
  test.each([
    ['Order #,Attendee #,Name,Barcode #', '71,8801,Ada,710001', 'Barcode #'],
    ['Order code,Position ID,Attendee name,Ticket secret', 'AB3,1,Ada,x7k2', 'Ticket secret'],
    ['Order ID,Ticket ID,Ticket code,Postal code', 'or_1,it_1,Kx7,1010', 'Ticket code'],
    ['api_id,name,qr_code_url', 'g-1,Ada,https://door.example/?pk=7', 'qr_code_url'],
    ['Barcode Type,Barcode Value,Item', 'EAN,9520000000011,Tea', 'Barcode Value'],
    ['ID,SKU,"GTIN, UPC, EAN, or ISBN",Name', '7,T-1,9520000000011,Tea', 'GTIN, UPC, EAN, or ISBN'],
    ['Artikelnummer;Bezeichnung;EAN-Code', '7;Tee;9520000000011', 'EAN-Code'],
    ['employeeId,cardNumber,fullName', '7,004211,Ada', 'cardNumber'],
    ['Reference,Tracking No.,Consignee', 'PO-7,1Z999,Lind Bakery', 'Tracking No.'],
    ['Title;Value;Voucher code', 'Five off;5;SPRING\nFive off;5;AUTUMN', 'Voucher code'],
    ['Code,Value', 'SPRING,Free coffee\nAUTUMN,Free coffee', 'Code'],
    ['Promo Code,Ticket Number,Name', ',8801,Ada\nEARLY,8802,Bo', 'Ticket Number'],
    ['sku,value', 'T,9520000000011\nU,9520000000011', 'value'],
    ['value,barcode', '1,9520000000011', 'value'],
  ])('under %s is found without asking', async (header, rows, valueColumn) => {
    expect(await proposalFor(null, header, rows)).toMatchObject({ valueColumn, question: null });
  });

  test.each([
    ['Namn,Biljett', 'Ada,SE-7001', 'Biljett'],
    ['Name,Order Number', 'Ada,7001', 'Order Number'],
    ['Inner barcode,Outer barcode', '9520000000011,19520000000018', 'Inner barcode'],
    ['SKU,Value', 'T,9520000000011\nU,9520000000011', 'SKU'],
    ['Code,Value', 'SPRING,5\nAUTUMN,8', 'Code'],
    ['Name,Value', 'SAVE10,-10.0\nBIG25,-25.0', 'Name'],
    ['Member ID,Voucher code', '41,\n42,SPRING', 'Voucher code'],
  ])('under %s is only a guess', async (header, rows, valueColumn) => {
    const question = expect.stringContaining(valueColumn);

    expect(await proposalFor(null, header, rows)).toMatchObject({ valueColumn, question });
  });
});

describe('the header', () => {
  test.each([
    ['in our words', 'EAN;Item;Line\n9520000000011;Tea;Value'],
    ['in unknown words', 'Kod;Vara;Serie\nTEA;Te;Value'],
  ])('%s is not mistaken for a row that holds the word Value', async (_, file) => {
    expect(await proposalFor(null, file)).toMatchObject({ headerLine: 1, added: 1 });
  });

  test('is not mistaken for a row of words that could be headings', async () => {
    const lines = ['value,kind,entry', 'A1,Crew,Band', 'ABC,Guest,Ticket'];

    expect(await proposalFor(null, ...lines)).toMatchObject({ headerLine: 1, added: 2 });
  });

  test('may have a heading of two lines', async () => {
    const { sample } = await proposalFor(null, 'Barcode,"Guest\nname",Status', 'T1,Ada,Void');

    expect(sample).toMatchObject([{ line: 3, value: 'T1', response: 'Ada', reason: 'Void' }]);
  });

  test("is found below a report's own details", async () => {
    const lines = ['Event,Harbour Nights', 'Status,Live', '', 'Ticket No,Guest', 'T1,Ada'];

    expect(await proposalFor(null, ...lines)).toMatchObject({ headerLine: 4, added: 1 });
  });
});

test('a ticketing export gives a name, a type and a status, and no private column', async () => {
  const proposal = await proposalFor(
    'tickets',
    'Event Name,Buyer First Name,First name,Surname,E-mail,Ticket class,QR code,Total paid,Order status,Seat',
    'Harbour Nights,Bo,Ada,Lind,ada@example.com,VIP,Q1,45.00,Cancelled,4A',
  );

  expect(proposal.sample).toEqual([
    expect.objectContaining({
      value: 'Q1',
      response: 'Ada Lind',
      reason: 'Cancelled',
      columns: { type: 'VIP', 'Event Name': 'Harbour Nights', Seat: '4A' },
    }),
  ]);
});

test('of two status columns, the one that refuses somebody is taken', async () => {
  const lines = ['Barcode,Ticket status,Order status', 'T1,Valid,Paid', 'T2,Valid,Refunded'];

  expect(await proposalFor('tickets', ...lines)).toMatchObject({ statusColumn: 'Order status' });
});

test("an order's status is taken also where the tickets have a SKU", async () => {
  const lines = ['Ticket ID,SKU,Order Status', 'T1,GA,Processing'];

  expect(await proposalFor(null, ...lines)).toMatchObject({ statusColumn: 'Order Status' });
});

test("a staff list's private columns are not proposed", async () => {
  const lines = ['Badge Number,SSN,Pay rate,Ethnicity,Marital Status,Floor', '7,000,25,A,Single,2'];

  expect((await proposalFor(null, ...lines)).columns).toEqual({ Floor: 'Floor' });
});

test('renaming only the heading of the codes still brings the refunds', async () => {
  const lines = ['value,Attendee Status', 'T1,Attending', 'T2,Refunded'];

  expect(await proposalFor('tickets', ...lines)).toMatchObject({ statusColumn: 'Attendee Status' });
});

test.each([
  [
    'inventory',
    'SKU,Name,In stock?,Stock,Low stock amount',
    'T,Tea,1,40,',
    { expected: 'Stock', 'In stock?': 'In stock?' },
  ],
  [
    'inventory',
    'GTIN,Item Name,Default Unit Cost,Current Quantity Mill Lane',
    '952,Tea,1.10,4',
    { cost: 'Default Unit Cost', expected: 'Current Quantity Mill Lane' },
  ],
  [
    'priceAudits',
    'UPC,Description,Sale price,Regular price',
    '952,Tea,2.00,2.49',
    { price: 'Regular price', offerPrice: 'Sale price' },
  ],
  [
    'access',
    'Card No,Cardholder,Access Levels,Expiration Date',
    '7,Ada,Lab,2027-12-31',
    { zones: 'Access Levels', validUntil: 'Expiration Date' },
  ],
  [
    'logistics',
    'Tracking Number,Recipient Name,Address Line 1,Route Name',
    'P1,Ada,Mill Lane,North',
    { address: 'Address Line 1', route: 'Route Name' },
  ],
  [
    'coupons',
    'Coupon code,Description,Amount (EUR),Usage limit',
    'K,Five off,5,3',
    { worth: 'Amount (EUR)', uses: 'Usage limit' },
  ],
])('%s finds its columns among %s', async (useCaseId, header, row, columns) => {
  const proposal = await proposalFor(useCaseId, header, row);

  expect(proposal.columns).toEqual(columns);
  expect(proposal.responseColumns).toEqual([header.split(',')[1]]);
});

describe("a shop's export", () => {
  const SHOP = [
    'Handle,Title,Body,Option1 Value,Variant SKU,Variant Barcode,Variant Inventory Qty,Status',
    `cap,Wool cap,${'Warm. '.repeat(500)},Red,CAP-R,'0952000000017,3,active`,
    "cap,,,Blue,CAP-B,'0952000000024,-1,",
    'cap,,,,,,,',
    'mug,Mug,,Default Title,MUG,,8,draft',
  ];

  test('gives each variant its code, name and stock', async () => {
    const { sample } = await proposalFor('inventory', ...SHOP);

    expect(sample).toMatchObject([
      { value: '0952000000017', response: 'Wool cap Red', columns: { expected: '3' } },
      { value: '0952000000024', response: 'Wool cap Blue', columns: { expected: '-1' } },
      { value: 'MUG', response: 'Mug', columns: { expected: '8' } },
    ]);
  });

  test("has a status that is not taken for a row's", async () => {
    expect(await proposalFor('inventory', ...SHOP)).toMatchObject({ statusColumn: null });
  });
});

test('columns past the limit are left out, and refuse nothing', async () => {
  const fields = Array.from({ length: 70 }, (_, index) => `Field ${index}`);

  const proposal = await proposalFor(null, `Barcode,${fields}`, `T1,${fields}`);

  expect(proposal).toMatchObject({ problem: null, added: 1 });
});

test("a column that a service's card names is stored under that name", async () => {
  const list = await newDatabase('tickets');
  await list.admin.patch(`/services/${list.service.id}`, { cardColumns: ['Seat row'] });

  await list.import('Barcode,SEAT_ROW\nT1,C');

  expect((await list.rows())[0].columns).toEqual({ 'Seat row': 'C' });
});

test('a first file without the column that a check reads is asked about', async () => {
  const list = await newDatabase('tickets');
  const when = [{ subject: 'column', name: 'Age', op: 'below', value: 18 }];
  const checks = [{ when, outcome: 'refuse', message: 'Under 18' }];
  await list.admin.patch(`/services/${list.service.id}`, { checks });

  await expect(list.import('Barcode,Alter\nT1,17')).rejects.toThrow('reads the column "Age"');
});

const VCARD = [
  'BEGIN:VCARD',
  'VERSION:3.0',
  'N:Müller;Eva',
  'ORG:Acme\\, Inc.',
  'TITLE:Head of Operations',
  'EMAIL:eva@acme.example',
  'END:VCARD',
].join('\n');
const MECARD = 'MECARD:N:Okafor,Ben;TEL:+15550100;EMAIL:ben@northwind.example;;';

/** The codes to try in each demo service, by the service's name. */
export const SAMPLE_CODES = {
  'Guest list': [
    { label: 'On the list', value: 'A100', symbology: 'qr' },
    { label: 'Also on the list', value: 'B77', symbology: 'code128' },
    { label: 'Cancelled', value: 'A102', symbology: 'qr' },
    { label: 'Not on the list', value: 'Z999', symbology: 'qr' },
  ],
  'Festival gates': [
    { label: 'Weekend ticket', value: 'T1', symbology: 'qr' },
    { label: 'Refunded ticket', value: 'T2', symbology: 'qr' },
    { label: 'Ticket for a later day', value: 'T3', symbology: 'qr' },
    { label: 'Backstage ticket', value: 'T4', symbology: 'aztec' },
  ],
  'Lab door': [
    { label: 'Has Lab access', value: 'B1', symbology: 'qr' },
    { label: 'Office only', value: 'B2', symbology: 'qr' },
    { label: 'Expired badge', value: 'B3', symbology: 'qr' },
  ],
  'Warehouse count': [
    { label: 'Bolts, bin A1', value: '9520000000011', symbology: 'ean13' },
    { label: 'Pack of 12 bolts', value: '19520000000018', symbology: 'itf14' },
    { label: 'Nuts, bin A1', value: '9520000000028', symbology: 'ean13' },
    { label: 'Washers, bin B2', value: '9520000000035', symbology: 'ean13' },
    { label: 'Not listed', value: '9520000000097', symbology: 'ean13' },
  ],
  'Tool store': [
    { label: 'Drill', value: 'A17', symbology: 'datamatrix' },
    { label: "The drill's serial number", value: 'SN-884', symbology: 'code128' },
    { label: 'Ladder', value: 'A18', symbology: 'datamatrix' },
    { label: 'Generator, out with Crew 1', value: 'A20', symbology: 'datamatrix' },
  ],
  'Van loading': [
    { label: 'Route R1, parcel 1', value: '095200000000000011', symbology: 'code128' },
    { label: 'Route R1, parcel 2', value: '095200000000000028', symbology: 'code128' },
    { label: 'Route R1, parcel 3', value: '095200000000000035', symbology: 'code128' },
    { label: 'Route R2', value: '095200000000000042', symbology: 'code128' },
  ],
  'Time clock': [
    { label: "Ada Lindgren's badge", value: 'E1', symbology: 'qr' },
    { label: "Omar Haddad's badge", value: 'E2', symbology: 'qr' },
  ],
  'Site patrol': [
    { label: 'Main entrance', value: 'C1', symbology: 'qr' },
    { label: 'Loading dock', value: 'C2', symbology: 'qr' },
    { label: 'Server room', value: 'C3', symbology: 'qr' },
  ],
  'Trade fair stand': [
    { label: 'A new visitor (vCard)', value: VCARD, symbology: 'qr' },
    { label: 'Met by a colleague (MeCard)', value: MECARD, symbology: 'qr' },
    { label: 'A badge with only a number', value: 'BADGE-771', symbology: 'code128' },
  ],
  'Café coupons': [
    { label: 'Coupon with three uses', value: 'K3', symbology: 'qr' },
    { label: 'Expired coupon', value: 'K0', symbology: 'qr' },
    { label: 'Card with 8 stamps', value: 'L1', symbology: 'qr' },
  ],
  'Shelf prices': [
    { label: 'Tea, 2.49', value: '012345678905', symbology: 'upc_a' },
    { label: 'Jam, on offer at 2.50', value: '9520000000028', symbology: 'ean13' },
    { label: 'Rice, 1.20', value: '9520000000035', symbology: 'ean13' },
  ],
  'Trade counter': [
    { label: 'Gloves', value: '9520000001018', symbology: 'ean13' },
    { label: 'Clips, in twelves', value: '9520000001025', symbology: 'ean13' },
    { label: 'Rope, by the metre', value: '9520000001032', symbology: 'ean13' },
    { label: 'Tape', value: '9520000001049', symbology: 'ean13' },
  ],
};

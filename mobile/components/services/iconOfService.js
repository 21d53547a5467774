const USE_CASE_ICONS = {
  tickets: 'ticket-outline',
  access: 'key-outline',
  inventory: 'cube-outline',
  assets: 'construct-outline',
  logistics: 'car-outline',
  attendance: 'time-outline',
  patrols: 'shield-checkmark-outline',
  leads: 'people-outline',
  coupons: 'gift-outline',
  priceAudits: 'pricetag-outline',
  orders: 'cart-outline',
};

export function iconOfService({ use }) {
  return USE_CASE_ICONS[use] ?? 'barcode-outline';
}

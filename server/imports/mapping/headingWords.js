/**
 * How other systems head their columns, as patterns for the whole of `wordsOf(heading)`. In each
 * list the likeliest comes first.
 */

const NUMBER = '(number|code|id|tag|reference|ref)';
const PERSON =
  '(attendee|guest|participant|visitor|member|employee|student|(ticket |card ?)?holder)';
const THING = '(product|item|article|asset|equipment|tool|part|checkpoint|coupon)';
const CARRIER =
  '(ticket|badge|card|pass|wristband|asset|access|entry|scan|check ?in|tracking|parcel|package|checkpoint)';
/** A list of tickets names these too, as what was used to buy them. */
const COUPON = '(coupon|voucher|promo(tion)?|discount|gift card|gutschein|rabatt)';
const SYMBOL =
  '(bar ?code|qr ?code|qr|ean|upc|gtin|isbn|sscc|rfid|nfc|strichcode|code barres?|codigo de barras)';

export const BARCODE = `(.* )?${SYMBOL}( ?\\d+| ${NUMBER}| value| data| content| uid| url)?|(ticket )?secret`;
export const SKU = `(variant |product |item |seller )?sku|(product|item|article|part|stock) ${NUMBER}|artikel ?(number|nummer|nr)`;
export const SERIAL = 'serial( number)?|s n|seriennummer';

/** A file with exactly one of the likeliest of these needs no asking. */
export const CODE = [
  BARCODE,
  `${CARRIER} ?(code|tag|uid)`,
  `(${CARRIER}|${COUPON}) ?(${NUMBER}|nummer)|(unique )?code|codigo|tag( id| uid| number)?|(inventar|sendungs|karten)nummer`,
  `(${PERSON}|membership|staff|registration|equipment|tool|inventory) ?${NUMBER}|(mitglieds|personal)nummer`,
  SKU,
  SERIAL,
];
export const PERHAPS_CODE = [
  'ticket|badge|coupon|voucher|uid',
  `((order|booking|confirmation|unique) )?${NUMBER}`,
];

export const FIRST_NAME = [
  `(${PERSON} )?(first|given|fore) ?name|first|vorname|prenom|voornaam`,
  '.* first name',
];
export const LAST_NAME = [
  `(${PERSON} )?(last|family|sur) ?name|last|nachname|nom|achternaam`,
  '.* last name',
  'name',
];
export const FULL_NAME = ['response', `${PERSON}( full)? ?name|(full|display) ?name`];
export const OTHER_NAME = [
  `${THING} ?(name|title)`,
  'name|nom|nombre|naam',
  `${PERSON}|(recipient|consignee|ship to|shipping|customer|contact)( name)?`,
  'title|bezeichnung|artikel(name|bezeichnung)?|designation',
  `${THING}|produkt`,
  `(${THING} )?description|beschreibung|model|label`,
];

/** A shop writes a product's title on its first line only, and a size or colour on each. */
export const PRODUCT_GROUP = ['(url |product )?handle|product url'];
export const PRODUCT_OPTION = 'option ?\\d value|option value \\d|variation name';

const IS = `((is|${PERSON}|${CARRIER}|order|account|user) )?`;
const REFUSED =
  '(cancell?ed|refund(ed)?|void(ed)?|revoked|blocked|banned|disabled|deactivated|inactive|invalid|suspended|terminated|deleted|storniert|erstattet|gesperrt)';

/** Anything under these counts against the row: a yes, a date or an amount. */
export const SAYS_IF_REFUSED = `${IS}${REFUSED}( (at|on|date|amount|status))?|(date|amount|total) ${REFUSED}|(cancell?ation|termination|revocation) (date|status)`;
/** A no under these counts against the row. */
export const SAYS_IF_VALID = `${IS}(valid|active|enabled|attending|gultig|aktiv)`;
export const HOLDER_STATUS = `(${PERSON}|${CARRIER}|${COUPON}|membership|registration|rsvp) ?(status|state)|rsvp`;
export const ORDER_STATUS =
  '(order|booking|approval|payment|transaction|financial|employment|account|bestell|zahlungs) ?(status|state)';
export const STATUS = [
  HOLDER_STATUS,
  'status|statut|estado|status label',
  ORDER_STATUS,
  SAYS_IF_VALID,
  SAYS_IF_REFUSED,
];

/** By the name of a use case's column, which is itself always the likeliest heading. */
export const USE_CASE_COLUMNS = {
  type: [
    'ticket ?(type|class|name|tier|category|title|typ)|(admission|registration|pass|membership) type',
    'category|kategorie|tier|ticket|product',
  ],
  validFrom: ['valid from|gultig ab|activation date', 'start date|starts( at| on)?'],
  validUntil: [
    'valid (to|till|through|thru)|gultig bis|expir(es|y|ation)( date| at| on)?',
    'end date|ends( at| on)?',
  ],
  zones: ['(access )?(zone|area)s?|access (group|level)s?'],
  bin: ['(bin|shelf|storage|stock) (location|number|code)|shelf|lager(platz|ort)', 'location'],
  expected: [
    '((qty|quantity|stock) )?on hand|(variant )?inventory (qty|quantity)|(expected|stock|current) (qty|quantity)( .*)?|stock|bestand',
    'quantity|qty|in stock|available|menge',
  ],
  cost: ['cost (per item|price)|(default )?unit cost|purchase (price|cost)|einkaufspreis'],
  price: ['(variant|regular|unit|retail|selling|sales|list) price|(verkaufs)?preis|prix'],
  offerPrice: ['(sale|promo|special) price'],
  offerFrom: ['date sale price starts|(sale|offer|promo) start( date)?'],
  offerUntil: ['date sale price ends|(sale|offer|promo) end( date)?'],
  unit: ['uom|unit of measure|einheit'],
  multiple: ['order multiple'],
  route: ['route (name|number|id|code)|tour|round|run'],
  address: [
    '(delivery|shipping|recipient|ship to) (address|street)( line)?( ?1)?',
    'address( line)? ?1|street|adresse',
  ],
  team: ['department|dept|abteilung|class|group|shift'],
  company: ['(company|organi[sz]ation)( name)?|employer|firma'],
  title: ['job title|position|role'],
  email: ['(attendee |work )?e ?mail( address)?'],
  phone: ['(tele|cell |mobile |work )?phone( number)?|mobile|telefon'],
  uses: ['usage limit( per code)?|max(imum)? (uses|redemptions)'],
  worth: ['value|(coupon |discount )?amount|discount|wert'],
  stamps: ['points'],
  lat: ['latitude'],
  lng: ['longitude|long?'],
  instructions: ['tasks?|instruction'],
};

/** Kept only when a use case reads them, or the admin asks for them. */
export const PRIVATE =
  '(.* )?(e ?mail|(tele)?phone|telefon|mobile|address ?\\d?|street|city|zip|postal|postcode|birth(day|date)?|dob|gender|ethnicity|religion|marital|passport|ssn|social security|national (id|insurance)|ip|iban|bank|billing|buyer|paid|pay(ment)?|total|fees?|tax|salary|wage|password|pin|url|link|image)( .*)?';

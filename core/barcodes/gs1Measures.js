import { digits } from './gs1Formats.js';

/** Each measure's units, by the first three digits of the identifier. */
const UNITS_OF_MEASURES = {
  'Net weight': { 310: 'kg', 320: 'lb', 356: 'troy oz' },
  'Gross weight': { 330: 'kg', 340: 'lb' },
  'Weight per area': { 337: 'kg/m²' },
  Length: { 311: 'm', 321: 'in', 322: 'ft', 323: 'yd' },
  Width: { 312: 'm', 324: 'in', 325: 'ft', 326: 'yd' },
  Height: { 313: 'm', 327: 'in', 328: 'ft', 329: 'yd' },
  Area: { 314: 'm²', 350: 'in²', 351: 'ft²', 352: 'yd²' },
  'Net content': { 315: 'l', 357: 'oz', 360: 'US qt', 361: 'US gal' },
  'Net volume': { 316: 'm³', 364: 'in³', 365: 'ft³', 366: 'yd³' },
  'Shipping length': { 331: 'm', 341: 'in', 342: 'ft', 343: 'yd' },
  'Shipping width': { 332: 'm', 344: 'in', 345: 'ft', 346: 'yd' },
  'Shipping height': { 333: 'm', 347: 'in', 348: 'ft', 349: 'yd' },
  'Shipping area': { 334: 'm²', 353: 'in²', 354: 'ft²', 355: 'yd²' },
  'Shipping content': { 335: 'l', 362: 'US qt', 363: 'US gal' },
  'Shipping volume': { 336: 'm³', 367: 'in³', 368: 'ft³', 369: 'yd³' },
};

/** Rows of the GS1 table. The fourth digit of a measure's identifier counts its decimals. */
export const MEASURE_ROWS = Object.entries(UNITS_OF_MEASURES).flatMap(([name, units]) =>
  Object.entries(units).map(([id, unit]) => [`${id}0-${id}5`, digits(6), name, 'decimal', unit]),
);

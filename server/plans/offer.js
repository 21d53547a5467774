/** The paid plan's price and terms, as whoever runs the server has worded them. */
export function offerOf({ PAID_PLAN_PRICE = '', PAID_PLAN_TERMS = '' }) {
  return { price: PAID_PLAN_PRICE, terms: PAID_PLAN_TERMS };
}

import {
  planOrderInputSchema,
  planOrderSchema,
  planOrdersSchema,
} from '@scanstead/core/schemas/plan.js';
import { useSubmitForm } from '../useSubmitForm.js';
import { useChange, useRead } from './calls.js';

const FIELDS = [
  { type: 'text', name: 'company', label: 'Name on the invoice' },
  { type: 'text', name: 'contactName', label: 'Contact person' },
  { type: 'email', name: 'email', label: 'E-mail for invoices' },
  { type: 'lines', name: 'address', label: 'Billing address' },
  { type: 'text', name: 'taxId', label: 'Tax number (optional)' },
  { type: 'text', name: 'note', label: 'Note (optional)' },
];

/** The paid plan's price and terms, and the organisation's orders of it. */
export function usePlanOffer() {
  return useRead('/plan-orders', { schema: planOrdersSchema });
}

/** With an `openOrder`, the form starts from that one's details. */
export function usePlanOrderForm({ user, organisation }, openOrder, onOrdered) {
  const order = useChange(
    (api, values) => api.post('/plan-orders', values, { schema: planOrderSchema }),
    onOrdered,
  );
  const form = useSubmitForm({
    schema: planOrderInputSchema,
    defaultValues: openOrder ?? {
      company: organisation.name,
      contactName: user.displayName,
      email: user.isEmail ? user.username : '',
      address: '',
      taxId: '',
      note: '',
    },
    onSubmit: order.mutateAsync,
  });
  return { ...form, fields: FIELDS };
}

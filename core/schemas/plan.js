import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_RESPONSE_LENGTH } from '../common/limits.js';
import { requiredName, text } from './common.js';
import { emailSchema } from './user.js';

export const planOrderInputSchema = z.object({
  company: requiredName('Enter the name to put on the invoice.'),
  contactName: requiredName('Enter a contact person.'),
  email: emailSchema,
  address: text(MAX_RESPONSE_LENGTH).trim().min(1, 'Enter the billing address.'),
  taxId: text(MAX_NAME_LENGTH).trim().default(''),
  note: text(MAX_RESPONSE_LENGTH).trim().default(''),
});

const offer = {
  price: z.string().describe('In words. Empty when whoever runs the server has set none.'),
  terms: z.string(),
};

export const planOrderSchema = planOrderInputSchema.extend({
  id: z.string(),
  email: z.string().describe('Empty once the user who had this address has been deleted.'),
  ...offer,
  isOpen: z.boolean().describe('False once the plan has changed since.'),
  orderedBy: z.string(),
  orderedAt: z.string(),
});

export const planOrdersSchema = z.object({
  ...offer,
  orders: z.array(planOrderSchema),
  isMailed: z.boolean().describe('Whether this server mails orders to whoever runs it.'),
});

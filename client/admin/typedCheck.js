import { checkSchema } from '@scanstead/core/schemas/check.js';
import { questionInputSchema } from '@scanstead/core/schemas/question.js';
import { z } from 'zod';
import { CHECK_TEMPLATES, TEMPLATE_DEFAULTS } from './checkTemplates.js';
import { newId } from './newId.js';
import { asTypedConditions, typedConditionsSchema } from './typedConditions.js';

/** The `template` of a check that is put together from conditions. */
export const OWN_CHECK = 'own';

/** A check as its form holds it, or without one the form for a new check. */
export function asTypedCheck(check) {
  return {
    ...TEMPLATE_DEFAULTS,
    template: check ? OWN_CHECK : null,
    questionId: null,
    prompt: '',
    when: asTypedConditions(check?.when ?? []),
    outcome: check?.outcome ?? 'refuse',
    message: check?.message ?? '',
  };
}

/** The way back. Gives the `checks`, and the `question` that a template adds for them, if any. */
export function typedCheckSchema(questions) {
  const own = checkSchema
    .extend({ template: z.literal(OWN_CHECK), when: typedConditionsSchema(questions) })
    .refine(({ when }) => when.length > 0, {
      path: ['when', 0, 'subject'],
      error: 'Choose what to look at.',
    })
    .transform(({ template, ...check }) => ({ checks: [check] }));
  const templates = Object.keys(CHECK_TEMPLATES).map(templateSchema);
  return z.discriminatedUnion('template', [own, ...templates], 'Choose a kind of check.');
}

function templateSchema(id) {
  const { inputs, questionType, checksFrom } = CHECK_TEMPLATES[id];
  return z.looseObject({ template: z.literal(id), ...inputs }).transform((entered, context) => {
    function parse(schema, input, field) {
      const { data, error } = schema.safeParse(input);
      if (error) {
        context.addIssue({ code: 'custom', path: [field], message: error.issues[0].message });
      }
      return data;
    }

    const fresh = { id: newId(), type: questionType, prompt: entered.prompt, required: true };
    const addsQuestion = questionType && !entered.questionId;
    const checks = checksFrom({ ...entered, questionId: entered.questionId ?? fresh.id });
    return {
      question: addsQuestion ? parse(questionInputSchema, fresh, 'prompt') : null,
      checks: parse(z.array(checkSchema), checks, Object.keys(inputs)[0]),
    };
  });
}

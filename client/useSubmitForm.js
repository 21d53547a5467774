import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm } from 'react-hook-form';

/**
 * A react-hook-form checked by one of core's schemas. `submit` passes the parsed values to
 * `onSubmit`. If that throws, the message goes beside the field that the server names, or else into
 * `failure`, and what was typed stays.
 */
export function useSubmitForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting, isDirty } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch ({ field, message }) {
      const isOwnField = field && get(form.getValues(), field) !== undefined;
      if (isOwnField) form.setError(field, { message: message.replace(`${field}: `, '') });
      else form.setError('root', { message });
    }
  });

  return { ...form, submit, isSubmitting, isDirty, failure: errors.root?.message };
}

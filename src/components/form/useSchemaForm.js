import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

/**
 * `useForm` with a valibot `schema`. The library re-validates only the field
 * that changed, but a change can resolve another field's error, as a new type
 * does for an offer's missing body. `crossFieldNames` lists such fields.
 */
export function useSchemaForm(schema, { crossFieldNames, ...formOptions }) {
  const form = useForm({ ...formOptions, resolver: valibotResolver(schema) });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () =>
          crossFieldNames
            ?.filter(name => form.getFieldState(name).invalid)
            .forEach(name => form.trigger(name)),
      }),
    [crossFieldNames, form],
  );
  return form;
}

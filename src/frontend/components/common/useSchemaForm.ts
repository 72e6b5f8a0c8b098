import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { problemOf } from '@/contract/failures';
import { toFieldError } from '@/frontend/i18n/problems';

/** A form checked by the same schema that the server checks its call with. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values) => {
      const parsed = schema.safeParse(values);
      if (parsed.success) return { values: parsed.data, errors: {} };
      const errors: FieldErrors<Input> = {};
      for (const issue of parsed.error.issues) {
        const found = problemOf(issue);
        const field = found.field ?? 'root';
        const blank = found.field !== undefined && (get(values, field) ?? '') === '';
        if (!get(errors, field))
          set(errors, field, toFieldError(blank ? { problem: 'required' } : found));
      }
      return { values: {}, errors };
    },
  });
}

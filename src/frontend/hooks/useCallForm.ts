import type { DefaultValues, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useState } from 'react';
import type * as z from 'zod';
import type { CallAnswer, CallName } from '@/contract';
import { useSchemaForm } from '@/frontend/components/common/useSchemaForm';
import { toFieldError } from '@/frontend/i18n/problems';
import type { InputOf } from '@/frontend/services/api';
import type { CallFailure, CallFailureCode } from '@/frontend/services/failure';
import { useAction } from './useAction';
import { useRetryIds } from './useRetryIds';

interface CallFormOptions<Name extends CallName, Values extends FieldValues, Valid> {
  /** The call's body schema, or a part of it. */
  schema: z.ZodType<Valid, Values>;
  defaults: DefaultValues<Values>;
  /** `retryId` stays the same while the same input is sent again. */
  toInput: (valid: Valid, retryId: string) => InputOf<Name>;
  /** Refusals that belong beside a field, such as `{ email_taken: 'email' }`. */
  fieldFor?: Partial<Record<CallFailureCode, FieldPath<Values>>>;
  refreshes?: readonly CallName[];
  onDone?: (answer: CallAnswer<Name>, valid: Valid) => void;
}

export interface CallForm<Values extends FieldValues, Valid> {
  form: UseFormReturn<Values, unknown, Valid>;
  control: UseFormReturn<Values, unknown, Valid>['control'];
  submit: () => Promise<void>;
  busy: boolean;
  /** Holds changes that have not been saved. */
  dirty: boolean;
  /** A failure that belongs to no field. */
  failure: CallFailure | null;
  /** Submits the values as they are now. */
  retry: () => Promise<void>;
}

/** A form that sends one call. Problems found here or by the server go beside their fields. */
export function useCallForm<Name extends CallName, Values extends FieldValues, Valid>(
  name: Name,
  { schema, defaults, toInput, fieldFor, refreshes, onDone }: CallFormOptions<Name, Values, Valid>,
): CallForm<Values, Valid> {
  const form = useSchemaForm(schema, defaults);
  const retryIds = useRetryIds();
  const [failure, setFailure] = useState<CallFailure | null>(null);

  const fieldOf = ({ code, field }: CallFailure): FieldPath<Values> | undefined => {
    const named = field as FieldPath<Values> | undefined;
    return fieldFor?.[code] ?? (named && form.getValues(named) !== undefined ? named : undefined);
  };

  const action = useAction(name, {
    refreshes,
    onFailed(refusal, message) {
      const field = fieldOf(refusal);
      const { problem, limit } = refusal;
      if (!field) return setFailure(refusal);
      const error = problem ? toFieldError({ problem, limit }) : { type: 'server', message };
      form.setError(field, error, { shouldFocus: true });
    },
  });

  const submit = (): Promise<void> =>
    form.handleSubmit(async (valid) => {
      setFailure(null);
      const retryId = retryIds.idFor(toInput(valid, ''));
      await action.run(toInput(valid, retryId), (answer) => {
        form.reset(form.getValues());
        retryIds.renew();
        onDone?.(answer, valid);
      });
    })();

  const { control, formState } = form;
  return {
    form,
    control,
    submit,
    retry: submit,
    busy: action.busy,
    dirty: formState.isDirty,
    failure,
  };
}

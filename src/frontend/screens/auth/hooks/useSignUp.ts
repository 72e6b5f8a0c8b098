import { useState } from 'react';
import * as z from 'zod';
import { calls } from '@/contract';
import { needsGuardianConsent } from '@/domain/school';
import { DEFAULT_TIME_ZONE, localDate } from '@/domain/schoolTime';
import { startSession } from '@/frontend/application/session';
import { useCallForm, type CallForm } from '@/frontend/hooks/useCallForm';
import { serverNow } from '@/frontend/services/serverClock';

const { body } = calls.signUp;
type Details = z.input<typeof body>;

export interface SignUp extends CallForm<Details, Details> {
  /** True during the guardian's step. */
  consenting: boolean;
  leaveConsent: () => void;
  /** Creates the account once student and guardian have both agreed. */
  finishConsent: () => Promise<void>;
}

export const thisYear = (): number => Number(localDate(serverNow(), DEFAULT_TIME_ZONE).slice(0, 4));

export function useSignUp(role: Details['role'] | undefined, stay: boolean): SignUp {
  const [consenting, setConsenting] = useState(false);
  const call = useCallForm('signUp', {
    schema: body.extend({ birthYear: body.shape.birthYear.pipe(z.int().max(thisYear())) }),
    defaults: { email: '', password: '', nickname: '', role },
    toInput: (details) => ({ body: { ...details, guardianConfirmed: consenting } }),
    fieldFor: { email_taken: 'email', consent_required: 'birthYear' },
    onDone: (answer) => startSession(answer, stay),
  });

  const submit = (): Promise<void> =>
    call.form.handleSubmit(({ birthYear }) =>
      needsGuardianConsent(birthYear, thisYear()) ? setConsenting(true) : call.submit(),
    )();

  const finishConsent = async (): Promise<void> => {
    await call.submit();
    // A refused field can only be mended on the first step.
    if (body.keyof().options.some((name) => call.form.getFieldState(name).invalid))
      setConsenting(false);
  };

  return {
    ...call,
    submit,
    retry: submit,
    consenting,
    leaveConsent: () => setConsenting(false),
    finishConsent,
  };
}

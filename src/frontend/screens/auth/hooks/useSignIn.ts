import type * as z from 'zod';
import { calls } from '@/contract';
import { startSession } from '@/frontend/application/session';
import { useCallForm, type CallForm } from '@/frontend/hooks/useCallForm';

type Credentials = z.input<typeof calls.signIn.body>;
export type SignIn = CallForm<Credentials, Credentials>;

export function useSignIn(stay: boolean): SignIn {
  return useCallForm('signIn', {
    schema: calls.signIn.body,
    defaults: { email: '', password: '' },
    toInput: (body) => ({ body }),
    onDone: (answer) => startSession(answer, stay),
  });
}

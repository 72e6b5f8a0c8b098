import * as z from 'zod';
import { nothing, type Call } from '../call';
import { email, line, newPassword, nickname, password, resetCode } from '../fields';
import { me } from '../shapes';

const session = z.object({ token: z.string(), user: me });

export const accountCalls = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'anyone',
    summary: 'Answers once the server and its database are ready',
    answer: z.object({ status: z.literal('ok'), demo: z.boolean() }),
  },
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    access: 'anyone',
    summary: 'Create an account',
    body: z.object({
      email,
      password: newPassword,
      nickname,
      birthYear: z.int().min(1900).max(2099),
      role: z.enum(['student', 'teacher']),
      guardianConfirmed: z.boolean().optional(),
    }),
    answer: session,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    access: 'anyone',
    summary: 'Start a session',
    body: z.object({ email, password }),
    answer: session,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    access: 'signedIn',
    summary: 'End this session',
    answer: nothing,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    access: 'anyone',
    summary: 'Set a new password with a reset code, ending all other sessions',
    body: z.object({ email, code: resetCode, password: newPassword }),
    answer: session,
  },
  me: { method: 'GET', path: '/me', access: 'signedIn', summary: 'The signed-in user', answer: me },
  rename: {
    method: 'PATCH',
    path: '/me',
    access: 'signedIn',
    summary: 'Change the nickname',
    body: z.object({ nickname }),
    answer: me,
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    access: 'signedIn',
    summary: 'Change the password, ending all other sessions',
    body: z.object({ current: password, password: newPassword }),
    answer: nothing,
  },
  setPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    access: 'signedIn',
    summary: 'Set or clear the push token of this session',
    body: z.object({ token: line(512).nullable() }),
    answer: nothing,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'signedIn',
    summary: 'Delete the account and its personal data',
    body: z.object({ password }),
    answer: nothing,
  },
} as const satisfies Record<string, Call>;

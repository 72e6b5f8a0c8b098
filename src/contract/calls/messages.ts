import * as z from 'zod';
import { byId, created, listOf, nothing, paging, retryId, type Call } from '../call';
import { classNo, flagged, grade, id, line, paragraphs } from '../fields';
import { LIMITS } from '../limits';
import { figure, instant } from '../shapes';

export const MESSAGE_KINDS = ['notice', 'praise'] as const;

const audience = z
  .object({
    grade: grade.optional(),
    classNo: classNo.optional(),
    userIds: z.array(id).min(1).max(LIMITS.praiseRecipients).optional(),
  })
  .refine((chosen) => chosen.classNo === undefined || chosen.grade !== undefined, {
    ...flagged('required', 'A class needs its grade'),
    path: ['grade'],
  });

const common = { id: retryId, title: line(LIMITS.noticeTitle).optional(), audience };
export const noticeBody = z.object({
  ...common,
  kind: z.literal('notice'),
  body: paragraphs(LIMITS.noticeText),
});
export const praiseBody = z.object({
  ...common,
  kind: z.literal('praise'),
  body: paragraphs(LIMITS.praiseText),
});

const message = z.object({
  id: z.string(),
  kind: z.enum(MESSAGE_KINDS),
  title: z.string().nullable(),
  body: z.string(),
  createdAt: instant,
  /** The sender's nickname, while they belong to the school. */
  sender: z.string().nullable(),
  unread: z.boolean(),
  /** For staff only. */
  sentTo: z.object({ grade: figure, classNo: figure, students: z.number() }).optional(),
});
export type Message = z.infer<typeof message>;

export const messageCalls = {
  sendMessage: {
    method: 'POST',
    path: '/messages',
    access: 'staff',
    summary: 'Send a notice, or praise to 1 to 60 students. An empty audience is the whole school',
    body: z.discriminatedUnion('kind', [noticeBody, praiseBody]),
    answer: created.extend({ recipients: z.number() }),
  },
  inbox: {
    method: 'GET',
    path: '/inbox',
    access: 'member',
    summary: 'Messages, newest first: a student’s own, or for staff all that the school sent',
    query: z.object(paging),
    answer: listOf(message),
  },
  markInboxRead: {
    method: 'POST',
    path: '/inbox/read',
    access: 'member',
    summary: 'Mark this message and all older ones as read',
    body: byId,
    answer: nothing,
  },
} as const satisfies Record<string, Call>;

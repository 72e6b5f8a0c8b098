import { changingOwn, reading, type Handlers } from '../http/handler';
import { studentInView } from '../people/members';
import { acknowledgeBonuses, listPoints } from '../points/history';
import { submitCheck } from './submit';
import { todaysCheck } from './today';

export const checkRoutes = {
  today: reading(todaysCheck),
  submitCheck: changingOwn((scope, { body }) => submitCheck(scope, body)),
  listPoints: reading(async (scope, { query }) =>
    listPoints(scope, await studentInView(scope, query.studentId), query.cursor),
  ),
  acknowledgeBonuses: changingOwn((scope, { body }) => acknowledgeBonuses(scope, body.weeks)),
} satisfies Partial<Handlers>;

import { changingSchool, reading, type Handlers } from '../http/handler';
import { closeDays, listDays, periodOf, previewChange, reopenDays } from './days';

export const calendarRoutes = {
  calendar: reading((scope, { query }) => listDays(scope, periodOf(query.from, query.to, 'to'))),
  previewCalendarChange: reading((scope, { params, query }) =>
    previewChange(scope, periodOf(params.date, query.through), query.change),
  ),
  closeDays: changingSchool((scope, { params, body }) =>
    closeDays(scope, periodOf(params.date, body.through), body),
  ),
  reopenDays: changingSchool((scope, { params, query }) =>
    reopenDays(scope, periodOf(params.date, query.through)),
  ),
} satisfies Partial<Handlers>;

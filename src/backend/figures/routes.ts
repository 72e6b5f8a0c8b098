import { reading, type Handlers } from '../http/handler';
import { studentInView } from '../people/members';
import { dashboard } from './dashboard';
import { growthOf } from './growth';
import { rankings } from './rankings';

export const figureRoutes = {
  growth: reading(async (scope, { query }) =>
    growthOf(scope, await studentInView(scope, query.studentId), query.month),
  ),
  rankings: reading((scope, { query }) => rankings(scope, query)),
  dashboard: reading((scope, { query }) => dashboard(scope, query)),
} satisfies Partial<Handlers>;

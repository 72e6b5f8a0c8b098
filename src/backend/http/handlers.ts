import { accountRoutes } from '../accounts/routes';
import { calendarRoutes } from '../calendar/routes';
import { checkRoutes } from '../checks/routes';
import { figureRoutes } from '../figures/routes';
import { messageRoutes } from '../messages/routes';
import { peopleRoutes } from '../people/routes';
import { ruleRoutes } from '../rules/routes';
import { schoolRoutes } from '../schools/routes';
import { storeRoutes } from '../store/routes';
import type { Handlers } from './handler';

export const handlers: Handlers = {
  ...accountRoutes,
  ...schoolRoutes,
  ...peopleRoutes,
  ...ruleRoutes,
  ...checkRoutes,
  ...calendarRoutes,
  ...figureRoutes,
  ...storeRoutes,
  ...messageRoutes,
};

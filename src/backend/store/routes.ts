import { changingOwn, changingSchool, reading, type Handlers } from '../http/handler';
import { decideExchange, listExchanges, requestReward } from './exchanges';
import { addReward, changeReward, deleteReward, listRewards } from './rewards';

export const storeRoutes = {
  listRewards: reading((scope, { query }) => listRewards(scope, query.cursor)),
  addReward: changingSchool((scope, { body }) => addReward(scope, body)),
  changeReward: changingSchool((scope, { params, body }) => changeReward(scope, params.id, body)),
  deleteReward: changingSchool((scope, { params }) => deleteReward(scope, params.id)),
  listExchanges: reading((scope, { query }) => listExchanges(scope, query)),
  requestReward: changingOwn((scope, { body }) => requestReward(scope, body)),
  decideExchange: changingSchool((scope, { params, body }) =>
    decideExchange(scope, params.id, body.status),
  ),
} satisfies Partial<Handlers>;

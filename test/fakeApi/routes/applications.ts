import {
  type Application,
  applicationInputSchema,
  decisionInputSchema,
} from '@harupum/domain/application';

import type { FakeRoutes } from '../fakeRoute';
import { getListing } from './listings';

export const routes: FakeRoutes = {
  'GET /applications': ({ account, query }) => {
    const items = account
      .getTable<Application>('applications')
      .list()
      .filter(({ applicantId }) => query.scope !== 'own' || applicantId === account.user.id)
      .filter(({ listing }) => !query.projectId || listing.projectId === query.projectId)
      .filter(({ status }) => !query.status || status === query.status);
    return { items, nextCursor: null };
  },

  'POST /applications': ({ api, account, body, now }) => {
    const { listingId } = applicationInputSchema.parse(body);
    const { id, name, trade, phone, email } = account.user;
    return account.getTable<Application>('applications').put({
      id: crypto.randomUUID(),
      listingId,
      applicantId: id,
      status: 'sent',
      createdAt: now,
      applicantName: name,
      applicantTrade: trade,
      applicantContact: phone ?? email,
      listing: getListing(api, listingId),
    });
  },

  'PATCH /applications/:id': ({ api, account, getParam, body }) => {
    const id = getParam('id');
    const owner = [...api.accounts].find((other) => other.getTable('applications').find(id));
    const applications = (owner ?? account).getTable<Application>('applications');
    const { status } = decisionInputSchema.parse(body);
    return applications.put({ ...applications.get(id), status, applicantContact: null });
  },

  'DELETE /applications/:id': ({ account, getParam }) =>
    account.getTable('applications').delete(getParam('id')),
};

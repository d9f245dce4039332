import type { Membership } from '@harupum/domain/membership';
import {
  addConfirmation,
  mergeTbmFields,
  requireIdenticalSubmission,
  reviseTbmReport,
  tbmConfirmationSchema,
  tbmInputSchema,
  type TbmReport,
} from '@harupum/domain/tbmReport';
import { getRecentStartDate } from '@harupum/domain/teamContent';

import { createPage, type FakeRoutes } from '../fakeRoute';

function getScope({ status, date }: TbmReport, now: string): string {
  return status === 'draft' || date >= getRecentStartDate(now) ? 'recent' : 'history';
}

export const routes: FakeRoutes = {
  'GET /tbm-reports': ({ account, query, now }) => {
    const reports = account
      .getTable<TbmReport>('tbmReports')
      .list()
      .filter((report) => !query.scope || getScope(report, now) === query.scope);
    return createPage(reports, query);
  },

  'GET /tbm-reports/:id': ({ account, getParam }) =>
    account.getTable('tbmReports').get(getParam('id')),

  'PUT /tbm-reports/:id': ({ account, getParam, body, now }) => {
    const id = getParam('id');
    const reports = account.getTable<TbmReport>('tbmReports');
    const stored = reports.find(id);
    const { data: fields, error } = mergeTbmFields(stored, tbmInputSchema.parse(body));
    if (error) throw error;
    if (stored?.status === 'submitted') {
      requireIdenticalSubmission(stored, fields);
      return stored;
    }
    const members = account.getTable<Membership>('memberships').list();
    return reports.put(reviseTbmReport(stored, fields, { id, timestamp: now, members }));
  },

  'PUT /tbm-reports/:id/confirmation': ({ account, getParam, body, now }) => {
    const reports = account.getTable<TbmReport>('tbmReports');
    const confirmedAt = tbmConfirmationSchema.parse(body).confirmedAt ?? now;
    return reports.put(addConfirmation(reports.get(getParam('id')), account.user.id, confirmedAt));
  },

  'DELETE /tbm-reports/:id': ({ account, getParam }) =>
    account.getTable('tbmReports').delete(getParam('id')),
};

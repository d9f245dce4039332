import {
  PAY_SETTINGS_DEFAULTS,
  type PaySettings,
  paySettingsInputSchema,
} from '@harupum/domain/paySettings';

import { createPage, type FakeRoutes } from '../fakeRoute';

export const routes: FakeRoutes = {
  'GET /pay-settings': ({ account, query }) =>
    createPage(account.getTable<PaySettings>('paySettings').list(), query),

  'PUT /pay-settings/:projectId': ({ account, getParam, body }) => {
    const projectId = getParam('projectId');
    const paySettings = account.getTable<PaySettings>('paySettings');
    const stored = paySettings.find(projectId) ?? PAY_SETTINGS_DEFAULTS;
    return paySettings.put({ ...stored, ...paySettingsInputSchema.parse(body), projectId });
  },
};

import { DomainError } from '@harupum/domain/errors';

import { getBearerToken } from '../auth/authentication.ts';
import type { App, ServerContext } from '../context.ts';
import { documentBearerToken } from '../http/openApi.ts';
import { findCompanyByApiKey } from './queries.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** The calling company. Set only in the company scope. */
    companyId: string;
  }
}

/** Makes every route of `scope` require the API key of a verified company. */
export function requireVerifiedCompany(scope: App, { database }: ServerContext): void {
  documentBearerToken(scope);
  scope.decorateRequest('companyId', '');

  scope.addHook('preParsing', async (request) => {
    const apiKey = getBearerToken(request);
    const company = apiKey && (await findCompanyByApiKey(database, apiKey));
    if (!company) {
      throw new DomainError('unauthorized', 'Authorization must contain a valid API key');
    }
    if (!company.verified) {
      throw new DomainError('company_not_verified', 'The operator must verify the company first');
    }
    request.companyId = company.id;
  });
}

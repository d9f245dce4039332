import { projectKeySchema } from '@harupum/domain/fields';
import {
  inviteParamsSchema,
  invitePreviewSchema,
  inviteSchema,
  inviteSummarySchema,
} from '@harupum/domain/invite';
import { createPageSchema } from '@harupum/domain/lists';

import { requireProjectAccess } from '../access/projectAccess.ts';
import type { App, ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { noContentSchema } from '../http/responses.ts';
import { limitFailedLookups } from '../rateLimits/rateLimits.ts';
import { listValidInvites, requireUsableInvite } from './queries.ts';
import { createInvite, revokeInvite, revokeProjectInvites } from './writes.ts';

export function registerInviteRoutes(app: App, context: ServerContext): void {
  const { database, timeSource } = context;

  app.post(
    '/invites',
    {
      schema: {
        summary: 'Create an invite',
        body: projectKeySchema,
        response: { 200: inviteSchema },
      },
    },
    async ({ userId, body }) => {
      const invite = await runTransaction(context, (transaction) =>
        createInvite(transaction, { ...body, userId }, timeSource.now()),
      );
      return { ...invite, url: `${context.publicUrl}/join/${invite.code}` };
    },
  );

  app.get(
    '/invites',
    {
      schema: {
        summary: "List a project's unexpired invites, without their codes",
        querystring: projectKeySchema,
        response: { 200: createPageSchema(inviteSummarySchema) },
      },
    },
    async ({ userId, query }) => {
      await requireProjectAccess(database, { ...query, userId }, 'manageProject');
      const items = await listValidInvites(database, query.projectId, timeSource.now());
      return { items, nextCursor: null };
    },
  );

  app.delete(
    '/invites',
    {
      schema: {
        summary: 'Revoke every invite of a project',
        querystring: projectKeySchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ userId, query }, reply) => {
      await runTransaction(context, (transaction) =>
        revokeProjectInvites(transaction, { ...query, userId }),
      );
      return reply.code(204).send();
    },
  );

  app.get(
    '/invites/:code',
    {
      schema: {
        summary: 'Preview the team that an invite joins',
        params: inviteParamsSchema,
        response: { 200: invitePreviewSchema },
      },
    },
    ({ userId, params }) =>
      limitFailedLookups(context, userId, () =>
        requireUsableInvite(database, { ...params, userId }, timeSource.now()),
      ),
  );

  app.delete(
    '/invites/:code',
    {
      schema: {
        summary: 'Revoke an invite',
        params: inviteParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await revokeInvite(context, { ...params, userId });
      return reply.code(204).send();
    },
  );
}

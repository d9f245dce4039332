import { joinInputSchema } from '@harupum/domain/invite';
import { createPageSchema, listQuerySchema } from '@harupum/domain/lists';
import {
  membershipParamsSchema,
  membershipSchema,
  roleInputSchema,
} from '@harupum/domain/membership';

import { listAccessibleProjects } from '../access/projectAccess.ts';
import type { App, ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { noContentSchema } from '../http/responses.ts';
import { redeemInvite } from '../invites/writes.ts';
import { limitFailedLookups } from '../rateLimits/rateLimits.ts';
import { changeRole } from './changeRole.ts';
import { endMembership } from './endMembership.ts';
import { listMemberships } from './queries.ts';

export function registerMembershipRoutes(app: App, context: ServerContext): void {
  const { database, timeSource } = context;

  app.get(
    '/memberships',
    {
      schema: {
        summary: "List the current and former members of the caller's projects",
        querystring: listQuerySchema.omit({ cursor: true }),
        response: { 200: createPageSchema(membershipSchema) },
      },
    },
    async ({ userId, query }) => {
      const key = { userId, projectId: query.projectId };
      const projects = await listAccessibleProjects(database, key, 'readTeamContent');
      const items = await listMemberships(database, projects, timeSource.now());
      return { items, nextCursor: null };
    },
  );

  app.post(
    '/memberships',
    {
      schema: {
        summary: 'Join a team with an invite code',
        body: joinInputSchema,
        response: { 200: membershipSchema },
      },
    },
    ({ userId, body }) =>
      limitFailedLookups(context, userId, () =>
        runTransaction(context, (transaction) =>
          redeemInvite(transaction, { code: body.inviteCode, userId }, timeSource.now()),
        ),
      ),
  );

  app.patch(
    '/memberships/:projectId/:userId',
    {
      schema: {
        summary: 'Transfer the leader role and the ownership to a member',
        params: membershipParamsSchema,
        body: roleInputSchema,
        response: { 200: membershipSchema },
      },
    },
    ({ userId, params, body }) =>
      runTransaction(context, (transaction) => changeRole(transaction, userId, params, body.role)),
  );

  app.delete(
    '/memberships/:projectId/:userId',
    {
      schema: {
        summary: 'Leave a team, or remove a member',
        params: membershipParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await runTransaction(context, (transaction) =>
        endMembership(transaction, userId, params, timeSource.now()),
      );
      return reply.code(204).send();
    },
  );
}

import { getWorkDate } from '@harupum/domain/time';
import { users as usersTable } from '@harupum/server/account/table';
import type { ApiServer } from '@harupum/server/createServer';

import type { AdjustableTimeSource } from '../api/AdjustableTimeSource.ts';
import { signInUser } from '../api/signInUser.ts';
import { seedCompany } from './seedCompany.ts';
import type { SeedContext } from './seedContext.ts';
import { seedHistory } from './seedHistory.ts';
import { seedListings } from './seedListings.ts';
import { seedPay } from './seedPay.ts';
import { seedPhotos } from './seedPhotos.ts';
import { seedMemberships, seedProjects } from './seedProjects.ts';
import { seedTasks } from './seedTasks.ts';
import { seedTbmReports } from './seedTbmReports.ts';
import { TEST_LOGINS } from './testLogins.ts';

/** One function per feature, run in this order. */
const FEATURE_SEEDS = [
  seedMemberships,
  seedHistory,
  seedPay,
  seedTasks,
  seedTbmReports,
  seedPhotos,
  seedCompany,
  seedListings,
];

async function seedUsers(server: ApiServer): Promise<SeedContext['users']> {
  const entries = Object.entries(TEST_LOGINS).map(async ([key, { identifier, name, trade }]) => [
    key,
    await signInUser(server, identifier, { name, trade }),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Creates the demo users and their records, unless the database already has a user. */
export async function seedDemoData(
  server: ApiServer,
  timeSource: AdjustableTimeSource,
): Promise<void> {
  if ((await server.context.database.$count(usersTable)) > 0) return;

  const today = getWorkDate(timeSource.now());
  const context = { server, timeSource, today, users: await seedUsers(server) };
  const projects = await seedProjects(context);
  for (const seedFeature of FEATURE_SEEDS) {
    await seedFeature({ ...context, ...projects });
    timeSource.fixedTime = null;
  }
}

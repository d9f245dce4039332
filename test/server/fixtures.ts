// Importing this module starts one server, with its own database, for the importing test file.
import { randomUUID } from 'node:crypto';
import { after, beforeEach } from 'node:test';

import type { Profile } from '@harupum/domain/account';
import type { Project, ProjectInput } from '@harupum/domain/project';
import { companies } from '@harupum/server/companies/table';
import { createLogger } from '@harupum/server/logger';
import { memberships } from '@harupum/server/memberships/table';
import { projects } from '@harupum/server/projects/table';
import { generateToken, hashSecret } from '@harupum/server/secrets';
import { eq } from 'drizzle-orm';

import { ApiClient, requireSuccess } from '../../dev/api/ApiClient.ts';
import { signInUser, type UserClient } from '../../dev/api/signInUser.ts';
import { FakeTimeSource } from '../fakes/FakeTimeSource.ts';
import { startTestServer } from './startTestServer.ts';

/** Every test starts at 18:00 Asia/Seoul on this date, a Monday. */
export const TODAY = '2026-03-09';
export const NOW = '2026-03-09T09:00:00.000Z';

export const timeSource = new FakeTimeSource(NOW);

/** The server's log during the current test. */
export const logLines: string[] = [];

const logger = createLogger('info', {
  write(line) {
    logLines.push(line);
    // A 500 response hides its cause, which the author of a failing test needs.
    if (line.includes('"msg":"Request failed"')) console.error(line);
  },
});

export const server = await startTestServer({ timeSource, logger });
export const { context } = server;
export const { database } = context;
export const signedOut = new ApiClient(server.app);

beforeEach(() => {
  timeSource.set(NOW);
  logLines.length = 0;
});
after(() => server.close());

export function generateEmailAddress(): string {
  return `${randomUUID()}@harupum.test`;
}

export function createTestUser(profile: Partial<Profile> = {}): Promise<UserClient> {
  return signInUser(server, generateEmailAddress(), { name: '김성호', trade: '철근', ...profile });
}

/** Creates a personal project with a wage of 180,000, unless `fields` says otherwise. */
export function createTestProject(owner: UserClient, fields: ProjectInput = {}): Promise<Project> {
  const defaults = { name: '한빛아파트', defaultWageKrw: 180_000, startDate: '2026-01-01' };
  return requireSuccess(owner.put(`/projects/${randomUUID()}`, { ...defaults, ...fields }));
}

export interface TestWorker {
  user: UserClient;
  project: Project;
}

/** Creates a user with one project of their own. */
export async function createTestWorker(fields: ProjectInput = {}): Promise<TestWorker> {
  const user = await createTestUser();
  return { user, project: await createTestProject(user, fields) };
}

export async function addTestMember(
  project: Project,
  user: UserClient,
  fields: Partial<typeof memberships.$inferInsert> = {},
): Promise<void> {
  const joinedAt = timeSource.now().toISOString();
  await database
    .insert(memberships)
    .values({ projectId: project.id, userId: user.id, role: 'member', joinedAt, ...fields });
}

export interface TestTeam {
  project: Project;
  leader: UserClient;
  member: UserClient;
  /** Left at the time of the team's creation. */
  formerMember: UserClient;
  outsider: UserClient;
  signedOut: ApiClient;
}

export async function createTestTeam(fields: ProjectInput = {}): Promise<TestTeam> {
  const [leader, member, formerMember, outsider] = await Promise.all([
    createTestUser({ name: '박정식' }),
    createTestUser({ name: '이만수' }),
    createTestUser({ name: '최영철' }),
    createTestUser({ name: '윤재민' }),
  ]);
  const project = await createTestProject(leader, { type: 'team', ...fields });
  await addTestMember(project, member);
  await addTestMember(project, formerMember, { leftAt: timeSource.now().toISOString() });
  return { project, leader, member, formerMember, outsider, signedOut };
}

/** A client that sends a company's API key. `id` is the company's id. */
export type CompanyClient = ApiClient & { id: string; apiKey: string };

/** Creates a company, and links it to `project` when one is given. */
export async function createTestCompany({
  project,
  verified = true,
}: { project?: Project; verified?: boolean } = {}): Promise<CompanyClient> {
  const id = randomUUID();
  const apiKey = generateToken();
  const createdAt = timeSource.now().toISOString();
  await database.insert(companies).values({
    id,
    name: '한빛건설',
    registrationNumber: '1234567891',
    verified,
    apiKeyHash: hashSecret(apiKey),
    createdAt,
  });
  if (project) {
    await database
      .update(projects)
      .set({ companyId: id, linkedAt: createdAt })
      .where(eq(projects.id, project.id));
  }
  return Object.assign(new ApiClient(server.app, { authorization: `Bearer ${apiKey}` }), {
    id,
    apiKey,
  });
}

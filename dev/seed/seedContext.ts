import type { Project } from '@harupum/domain/project';
import type { ApiServer } from '@harupum/server/createServer';

import type { AdjustableTimeSource } from '../api/AdjustableTimeSource.ts';
import type { UserClient } from '../api/signInUser.ts';
import type { TestLoginKey } from './testLogins.ts';

export interface SeedContext {
  server: ApiServer;
  /** Set `fixedTime` to backdate the server's timestamps. It is cleared after each seed function. */
  timeSource: AdjustableTimeSource;
  /** The current work date. */
  today: string;
  users: Record<TestLoginKey, UserClient>;
}

export interface DemoProjects {
  /** The worker's side job. */
  personalProject: Project;
  teamProject: Project;
  /** The members of `teamProject` other than the leader. */
  teamMembers: UserClient[];
}

export type FeatureSeedContext = SeedContext & DemoProjects;

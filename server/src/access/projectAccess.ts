// Decides whether a user may perform an action on a project. No route decides that itself.
import { DomainError } from '@harupum/domain/errors';
import type { EntryKey } from '@harupum/domain/journalEntry';
import {
  findJournalDateViolation,
  isCurrentMember,
  isLinkedProject,
  type Project,
} from '@harupum/domain/project';

import type { Queryable } from '../database/database.ts';
import type { Transaction } from '../database/transaction.ts';
import { createNotFoundError } from '../http/errors.ts';
import { findProject, listProjects, lockProject, type MembershipKey } from '../projects/queries.ts';

interface Requirement extends Pick<DomainError, 'code' | 'message'> {
  isMet: (project: Project) => boolean;
}

const CURRENT_MEMBER: Requirement = {
  isMet: isCurrentMember,
  code: 'membership_ended',
  message: 'The caller is no longer a member of the project',
};
const LEADER: Requirement = {
  isMet: ({ role }) => role === 'leader',
  code: 'leader_required',
  message: "The caller must be the project's leader",
};
const ACTIVE_PROJECT: Requirement = {
  isMet: ({ status }) => status === 'active',
  code: 'project_archived',
  message: 'The project is archived',
};
const TEAM_PROJECT: Requirement = {
  isMet: ({ type }) => type === 'team',
  code: 'team_project_required',
  message: 'The project must be a team project',
};
const VERIFIED_COMPANY: Requirement = {
  isMet: isLinkedProject,
  code: 'company_not_verified',
  message: 'The project must be linked to a verified company',
};

/** Every action needs a current or former membership. The first unmet requirement is reported. */
const ACTION_REQUIREMENTS = {
  /** The caller's own journal, payments and pay settings. */
  accessOwnRecords: [],
  readOwnDocuments: [VERIFIED_COMPANY],
  readTeamContent: [CURRENT_MEMBER],
  readCompanyContent: [CURRENT_MEMBER, VERIFIED_COMPANY],
  writeAsMember: [CURRENT_MEMBER, ACTIVE_PROJECT],
  writeAsLeader: [CURRENT_MEMBER, LEADER, ACTIVE_PROJECT],
  /** What a personal project lacks: invites, TBM reports, listings and link codes. */
  writeAsTeamLeader: [CURRENT_MEMBER, LEADER, TEAM_PROJECT, ACTIVE_PROJECT],
  /** What a leader may do also on an archived project: restore, delete, read the timesheet. */
  manageProject: [CURRENT_MEMBER, LEADER],
} satisfies Record<string, Requirement[]>;

export type ProjectAction = keyof typeof ACTION_REQUIREMENTS;

function findUnmetRequirement(project: Project, action: ProjectAction): Requirement | undefined {
  const requirements: Requirement[] = ACTION_REQUIREMENTS[action];
  return requirements.find(({ isMet }) => !isMet(project));
}

/** Throws unless the user for whom `project` was loaded may perform `action`. */
export function requireAction(project: Project, action: ProjectAction): void {
  const requirement = findUnmetRequirement(project, action);
  if (requirement) throw new DomainError(requirement.code, requirement.message);
}

/** For a caller without a membership: a company, or the holder of an invite. */
export function requireActiveProject({ status }: Pick<Project, 'status'>): void {
  if (status === 'archived') throw new DomainError(ACTIVE_PROJECT.code, ACTIVE_PROJECT.message);
}

/** Returns the project as the user sees it. Throws 404 for a user who was never a member. */
export async function requireProjectAccess(
  database: Queryable,
  key: MembershipKey,
  action: ProjectAction,
): Promise<Project> {
  const project = await findProject(database, key);
  if (!project) throw createNotFoundError('Project', key.projectId);
  requireAction(project, action);
  return project;
}

/**
 * Like `requireProjectAccess`, but locks the project first, so that the answer holds until
 * `transaction` ends. Use it to write team content or memberships.
 */
export async function lockProjectAccess(
  transaction: Transaction,
  key: MembershipKey,
  action: ProjectAction,
): Promise<Project> {
  await lockProject(transaction, key.projectId);
  return requireProjectAccess(transaction, key, action);
}

/** Returns the project when the user may write a journal record dated `key.date`. */
export async function requireJournalAccess(
  database: Queryable,
  key: EntryKey,
  now: Date,
): Promise<Project> {
  const project = await requireProjectAccess(database, key, 'accessOwnRecords');
  const violation = findJournalDateViolation(project, key.date, now);
  if (violation) throw violation;
  return project;
}

/**
 * Returns the projects that a list route covers: `projectId`, for which `action` is required, or
 * without it every project on which the user may perform `action`.
 */
export async function listAccessibleProjects(
  database: Queryable,
  { userId, projectId }: { userId: string; projectId?: string },
  action: ProjectAction,
): Promise<Project[]> {
  if (projectId) return [await requireProjectAccess(database, { userId, projectId }, action)];
  const projects = await listProjects(database, userId);
  return projects.filter((project) => !findUnmetRequirement(project, action));
}

import type { Invite } from '@harupum/domain/invite';
import type { Membership, MembershipParams } from '@harupum/domain/membership';

import { deleteInvite, deleteProjectInvites, postInvite } from '@/services/inviteService';
import { deleteMembership, patchMembership, postMembership } from '@/services/membershipService';
import { savePreferences } from '@/store/preferences/preferencesThunks';
import { runOnlineAction } from '@/store/sync/runOnlineAction';
import { runSync } from '@/store/sync/runSync';
import { selectClockedInUserIds } from '@/store/team/teamSelectors';
import type { AppThunk } from '@/store/types';

export function createInvite(projectId: string): AppThunk<Promise<Invite>> {
  return runOnlineAction((apiClient) => postInvite(apiClient, projectId));
}

export function revokeInvite(code: string): AppThunk<Promise<null>> {
  return runOnlineAction((apiClient) => deleteInvite(apiClient, code));
}

export function revokeProjectInvites(projectId: string): AppThunk<Promise<null>> {
  return runOnlineAction((apiClient) => deleteProjectInvites(apiClient, projectId));
}

/** Also makes the team's project Home's project. */
export function joinTeam(inviteCode: string): AppThunk {
  return async (dispatch) => {
    const { projectId } = await dispatch(
      runOnlineAction((apiClient) => postMembership(apiClient, inviteCode)),
    );
    await dispatch(savePreferences({ lastProjectId: projectId }));
  };
}

/** Leaves the team when `member` is the user, and otherwise removes `member`. */
export function endMembership(member: MembershipParams): AppThunk<Promise<null>> {
  return runOnlineAction((apiClient) => deleteMembership(apiClient, member));
}

export function transferLeaderRole(member: MembershipParams): AppThunk<Promise<Membership>> {
  return runOnlineAction((apiClient) => patchMembership(apiClient, member, 'leader'));
}

/** Without a connection, resolves to the members who had clocked in at the last sync. */
export function fetchClockedInUserIds(
  projectId: string,
  date: string,
): AppThunk<Promise<string[]>> {
  return async (dispatch, getState) => {
    await dispatch(runSync());
    return selectClockedInUserIds(getState(), projectId, date);
  };
}

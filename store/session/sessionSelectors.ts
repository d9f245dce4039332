import type { RootState } from '@/store/types';

export function selectIsSessionRestored(state: RootState): boolean {
  return state.session.isRestored;
}

export function selectUserId(state: RootState): string | null {
  return state.session.userId;
}

export function selectIsSignedIn(state: RootState): boolean {
  return state.session.token !== null;
}

/** Returns true when the phone holds a user's data but no valid token. */
export function selectIsSessionExpired(state: RootState): boolean {
  return state.session.userId !== null && state.session.token === null;
}

/** For thunks that run only while a user is signed in. */
export function requireUserId(state: RootState): string {
  const { userId } = state.session;
  if (userId === null) throw new Error('session.userId must be set, got null');
  return userId;
}

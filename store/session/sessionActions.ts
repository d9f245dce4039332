import { createAction } from '@reduxjs/toolkit';

import type { UserData } from '@/store/session/readUserData';

/** Replaces the state of each persisted slice with the user's stored data. */
export const sessionLoaded = createAction<UserData & { userId: string; token: string | null }>(
  'session/loaded',
);

export const sessionCleared = createAction('session/cleared');

import { randomUUID } from 'node:crypto';

import { createTimestamp } from '@harupum/domain/time';

import { requireSuccess } from '../api/ApiClient.ts';
import type { FeatureSeed } from './seedContext.ts';

const CLOCK_INS = [
  { login: 'carpenter', time: '06:48', hasPosition: true },
  { login: 'rebarWorker', time: '06:55', hasPosition: true },
  { login: 'signaller', time: '06:57', hasPosition: true },
  { login: 'scaffolder', time: '07:06', hasPosition: false },
] as const;

/** Clocks part of the team in today, for the leader's Team tab. */
export const seedTeamAttendances: FeatureSeed = async (context) => {
  const { users, teamProject, today, timeSource } = context;
  const now = timeSource.now().toISOString();
  for (const { login, time, hasPosition } of CLOCK_INS) {
    const clockInAt = createTimestamp(today, time);
    await requireSuccess(
      users[login].put(`/attendances/${randomUUID()}`, {
        projectId: teamProject.id,
        clockInAt: clockInAt < now ? clockInAt : now,
        ...(hasPosition && { inLat: teamProject.siteLat, inLng: teamProject.siteLng }),
      }),
    );
  }
};

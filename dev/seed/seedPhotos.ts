import { getEntryId, type JournalEntry } from '@harupum/domain/journalEntry';
import type { Page } from '@harupum/domain/lists';
import type { Project } from '@harupum/domain/project';
import { addDays, createTimestamp } from '@harupum/domain/time';

import { requireSuccess } from '../api/ApiClient.ts';
import { postPhoto } from '../api/postPhoto.ts';
import type { UserClient } from '../api/signInUser.ts';
import type { FeatureSeedContext } from './seedContext.ts';
import { drawSitePicture } from './sitePictures.ts';

const FEED_PHOTOS = [
  {
    login: 'leader',
    picture: 'tower',
    daysAgo: 3,
    time: '07:40',
    caption: '103동 골조 진행 상황입니다.',
  },
  {
    login: 'carpenter',
    picture: 'formwork',
    daysAgo: 2,
    time: '15:20',
    caption: '벽체 유로폼 설치 끝났습니다.',
  },
  {
    login: 'rebarWorker',
    picture: 'rebar',
    daysAgo: 1,
    time: '11:05',
    caption: '슬래브 하부근 배근 완료. 검측 부탁드립니다.',
  },
  {
    login: 'worker',
    picture: 'opening',
    daysAgo: 1,
    time: '16:30',
    caption: '계단실 옆 개구부 덮개가 열려 있어요. 조심하세요.',
  },
] as const;

const JOURNAL_PICTURES = ['brickWall', 'formwork', 'rebar', 'opening'] as const;

/** Returns the latest entry of the last 60 days, or a new one of yesterday. */
async function findOrCreateEntry(
  user: UserClient,
  { id: projectId }: Project,
  today: string,
): Promise<JournalEntry> {
  const date = addDays(today, -1);
  const url = `/journal-entries?projectId=${projectId}&from=${addDays(today, -60)}&to=${date}`;
  const { items } = await requireSuccess<Page<JournalEntry>>(user.get(url));
  const id = getEntryId({ userId: user.id, projectId, date });
  return (
    items.at(-1) ??
    requireSuccess(user.put(`/journal-entries/${id}`, { projectId, date, workUnits: 1 }))
  );
}

export async function seedPhotos({
  users,
  teamProject,
  personalProject,
  today,
}: FeatureSeedContext): Promise<void> {
  for (const { login, picture, daysAgo, time, caption } of FEED_PHOTOS) {
    const takenAt = createTimestamp(addDays(today, -daysAgo), time);
    const fields = { projectId: teamProject.id, caption, isIssue: picture === 'opening', takenAt };
    await requireSuccess(postPhoto(users[login], fields, await drawSitePicture(picture)));
  }

  const entry = await findOrCreateEntry(users.worker, personalProject, today);
  const fields = {
    projectId: entry.projectId,
    entryId: entry.id,
    takenAt: createTimestamp(entry.date, '16:00'),
  };
  for (const picture of JOURNAL_PICTURES) {
    await requireSuccess(postPhoto(users.worker, fields, await drawSitePicture(picture)));
  }
}

import { randomUUID } from 'node:crypto';

import type { Application } from '@harupum/domain/application';
import type { Listing, ListingFields } from '@harupum/domain/listing';
import { addDays, createTimestamp } from '@harupum/domain/time';
import { TRADES } from '@harupum/domain/trades';

import { requireSuccess } from '../api/ApiClient.ts';
import { signInUser, type UserClient } from '../api/signInUser.ts';
import type { FeatureSeedContext, SeedContext } from './seedContext.ts';
import { seedProject } from './seedProjects.ts';
import { MONDAY_TO_FRIDAY } from './workDays.ts';

type ListingTerms = Omit<ListingFields, 'projectId' | 'open'>;

interface DemoTeam extends ListingTerms {
  leaderName: string;
  /** The state of the demo worker's application to this team. */
  workerStatus?: 'sent' | 'declined';
}

const MONDAY_TO_SATURDAY = [...MONDAY_TO_FRIDAY, 6];

const TEAM_PROJECT_TERMS: ListingTerms = {
  trade: 'formwork',
  region: 'gyeonggi',
  payMinKrw: 220_000,
  payMaxKrw: 260_000,
  workDays: MONDAY_TO_SATURDAY,
  description:
    '하남 아파트 현장에서 유로폼 기공, 준기공 두 분을 찾습니다.\n07시~17시, 중식 제공. 급여는 매달 10일입니다.',
};

/** Newest first. */
const OTHER_TEAMS: DemoTeam[] = [
  {
    leaderName: '강동철',
    trade: 'rebar',
    region: 'incheon',
    payMinKrw: 240_000,
    payMaxKrw: 270_000,
    workDays: MONDAY_TO_SATURDAY,
    description: '검단 지식산업센터 골조 현장입니다. 경력 3년 이상, 숙소 있습니다.',
    workerStatus: 'sent',
  },
  {
    leaderName: '송기태',
    trade: 'carpentry',
    region: 'seoul',
    payMinKrw: 250_000,
    payMaxKrw: 300_000,
    workDays: MONDAY_TO_FRIDAY,
    description: '강남권 상가 인테리어 팀입니다. 개인 공구 지참, 주급으로 드립니다.',
  },
  {
    leaderName: '임종수',
    trade: 'scaffolding',
    region: 'ulsan',
    payMinKrw: 230_000,
    payMaxKrw: 280_000,
    workDays: MONDAY_TO_SATURDAY,
    description: '온산 플랜트 시스템 비계 설치와 해체. 숙식 제공합니다.',
  },
  {
    leaderName: '배순옥',
    trade: 'tiling',
    region: 'busan',
    payMinKrw: 200_000,
    payMaxKrw: 280_000,
    workDays: MONDAY_TO_FRIDAY,
    description: '오피스텔 욕실 타일. 배우실 조공도 환영합니다.',
    workerStatus: 'declined',
  },
  {
    leaderName: '조현우',
    trade: 'general',
    region: 'jeonnam-gwangju',
    payMinKrw: 160_000,
    payMaxKrw: 160_000,
    workDays: [0, 6],
    description: '주말 자재 정리와 청소. 기초안전보건교육 이수증이 필요합니다.',
  },
];

function putListing(leader: UserClient, projectId: string, terms: ListingTerms): Promise<Listing> {
  return requireSuccess(leader.put(`/listings/${randomUUID()}`, { ...terms, projectId }));
}

function postApplication(applicant: UserClient, listing: Listing): Promise<Application> {
  return requireSuccess(applicant.post('/applications', { listingId: listing.id }));
}

async function seedOtherTeam(
  context: SeedContext,
  { leaderName, workerStatus, ...terms }: DemoTeam,
  index: number,
): Promise<void> {
  const { server, timeSource, users, today } = context;
  const trade = TRADES[terms.trade].labels.ko;
  const leader = await signInUser(server, `leader${index + 1}@harupum.test`, {
    name: leaderName,
    trade,
  });
  const startDate = addDays(today, -index - 2);
  const project = await seedProject(context, leader, {
    type: 'team',
    name: `${leaderName} ${trade}팀`,
    defaultWageKrw: terms.payMinKrw,
    startDate,
  });

  timeSource.fixedTime = createTimestamp(startDate, '18:00');
  const listing = await putListing(leader, project.id, terms);
  if (!workerStatus) return;
  const { id } = await postApplication(users.worker, listing);
  if (workerStatus === 'declined') {
    await requireSuccess(leader.patch(`/applications/${id}`, { status: workerStatus }));
  }
}

export async function seedListings(context: FeatureSeedContext): Promise<void> {
  const { server, timeSource, users, teamProject, today } = context;
  for (const [index, team] of OTHER_TEAMS.entries()) await seedOtherTeam(context, team, index);

  timeSource.fixedTime = createTimestamp(addDays(today, -1), '18:00');
  const listing = await putListing(users.leader, teamProject.id, TEAM_PROJECT_TERMS);
  const applicant = await signInUser(server, '010-2000-0101', {
    name: '서민호',
    trade: '형틀목공',
  });
  await postApplication(applicant, listing);
}

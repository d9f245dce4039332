import { randomUUID } from 'node:crypto';

import { MAX_PDF_BYTES, MAX_PHOTO_BYTES } from '@harupum/domain/limits';
import { addDays, getPeriod } from '@harupum/domain/time';

import { LISTING_TERMS } from '../listingTerms.ts';
import { TEST_JPEG } from '../testJpeg.ts';
import { TEST_PDF } from '../testPdf.ts';
import type { RouteRequest } from './encodeRequest.ts';

type RecordName =
  | 'project'
  | 'unlinkedProject'
  | 'member'
  | 'entry'
  | 'attendance'
  | 'expense'
  | 'payment'
  | 'photo'
  | 'task'
  | 'companyTask'
  | 'report'
  | 'document'
  | 'listing'
  | 'application';

/** A linked team with one record of every kind. The journal records are the leader's. */
export interface SampleData
  extends
    Record<RecordName, { id: string }>,
    Record<'leader' | 'applicant' | 'outsider', { token: string }>,
    Record<'invite' | 'linkCode', { code: string }> {
  projectId: string;
  company: { apiKey: string };
  entry: { id: string; date: string };
  attendance: { id: string; clockInAt: string; clockOutAt: string | null };
  report: { id: string; revision: number };
  codeRequest: { identifier: string };
  codeVerification: { identifier: string; code: string };
}

interface SampleRequest extends RouteRequest {
  maxFileBytes?: number;
  recordName?: RecordName;
}

type RequestBuilder = (data: SampleData) => Partial<SampleRequest>;

const buildEmptyRequest: RequestBuilder = () => ({});
const buildProjectQuery: RequestBuilder = ({ projectId }) => ({ query: { projectId } });
const buildInvitePath: RequestBuilder = ({ invite }) => ({ path: { code: invite.code } });
const buildMembershipPath: RequestBuilder = ({ projectId, member }) => ({
  path: { projectId, userId: member.id },
});
const buildTaskBody = ({ projectId, member, entry }: SampleData) => ({
  projectId,
  title: '자재 정리',
  assigneeId: member.id,
  dueDate: entry.date,
});

/** Returns the builder of a request whose `:id` is the sample record `recordName`. */
function addressRecord(
  recordName: RecordName,
  buildBody?: (data: SampleData) => object,
): RequestBuilder {
  return (data) => ({ path: { id: data[recordName].id }, body: buildBody?.(data) });
}

/**
 * Builds one valid request for each route. The caller is the company for /company routes
 * and otherwise the leader, unless `token` is set.
 */
export const SAMPLE_REQUESTS: Record<string, RequestBuilder> = {
  'GET /health': buildEmptyRequest,
  'GET /join/:code': buildInvitePath,
  'GET /auth/methods': buildEmptyRequest,
  'POST /auth/request': ({ codeRequest }) => ({ body: codeRequest }),
  'POST /auth/verify': ({ codeVerification }) => ({ body: codeVerification }),
  'DELETE /auth/token': buildEmptyRequest,

  'GET /account': buildEmptyRequest,
  'PATCH /account': () => ({ body: { name: '박정수', trade: '형틀' } }),
  'DELETE /account': buildEmptyRequest,
  'PUT /account/push-token': () => ({ body: { platform: 'ios', pushToken: randomUUID() } }),
  'GET /sync': buildEmptyRequest,

  'GET /projects': buildEmptyRequest,
  'PUT /projects/:id': addressRecord('project', ({ entry }) => ({
    name: '교산 2공구',
    siteLat: 37.5,
    siteLng: 127,
    defaultWageKrw: 190_000,
    startDate: entry.date,
  })),
  'DELETE /projects/:id': addressRecord('unlinkedProject'),
  'GET /projects/:id/timesheet': ({ projectId, entry }) => ({
    path: { id: projectId },
    query: { period: getPeriod(entry.date) },
  }),

  'GET /attendances': buildProjectQuery,
  'PUT /attendances/:id': addressRecord('attendance', ({ projectId, attendance }) => ({
    projectId,
    clockInAt: attendance.clockInAt,
    clockOutAt: attendance.clockOutAt,
    inLat: 37.5,
    inLng: 127,
  })),
  'DELETE /attendances/:id': addressRecord('attendance'),
  'GET /journal-entries': buildProjectQuery,
  'PUT /journal-entries/:id': addressRecord('entry', ({ projectId, entry }) => ({
    projectId,
    date: entry.date,
    workUnits: 2,
  })),
  'DELETE /journal-entries/:id': addressRecord('entry'),
  'POST /journal-entries/:id/move': addressRecord('entry', ({ entry }) => ({
    date: addDays(entry.date, -30),
  })),
  'PUT /expenses/:id': addressRecord('expense', ({ projectId, entry }) => ({
    projectId,
    date: entry.date,
    category: 'tools',
    amountKrw: 5000,
  })),
  'DELETE /expenses/:id': addressRecord('expense'),

  'GET /pay-settings': buildEmptyRequest,
  'PUT /pay-settings/:projectId': ({ projectId }) => ({
    path: { projectId },
    body: { wageKrw: 200_000 },
  }),
  'PUT /payments/:id': addressRecord('payment', ({ projectId, entry }) => ({
    projectId,
    period: '2026-02',
    paidDate: entry.date,
    amountKrw: 900_000,
  })),
  'DELETE /payments/:id': addressRecord('payment'),

  'GET /photos': buildProjectQuery,
  'POST /photos': ({ projectId, entry, attendance }) => ({
    form: {
      id: randomUUID(),
      projectId,
      entryId: entry.id,
      takenAt: attendance.clockInAt,
      file: TEST_JPEG,
    },
    maxFileBytes: MAX_PHOTO_BYTES,
    recordName: 'photo',
  }),
  'GET /photos/:id/file': addressRecord('photo'),
  'PATCH /photos/:id': addressRecord('photo', () => ({ caption: '균열' })),
  'DELETE /photos/:id': addressRecord('photo'),

  'GET /invites': buildProjectQuery,
  'POST /invites': ({ projectId }) => ({ body: { projectId } }),
  'DELETE /invites': buildProjectQuery,
  'GET /invites/:code': buildInvitePath,
  'DELETE /invites/:code': buildInvitePath,
  'GET /memberships': buildProjectQuery,
  'POST /memberships': ({ outsider, invite }) => ({
    token: outsider.token,
    body: { inviteCode: invite.code },
  }),
  'PATCH /memberships/:projectId/:userId': (data) => ({
    ...buildMembershipPath(data),
    body: { role: 'leader' },
  }),
  'DELETE /memberships/:projectId/:userId': buildMembershipPath,

  'GET /tasks': buildProjectQuery,
  'PUT /tasks/:id': addressRecord('task', buildTaskBody),
  'PUT /tasks/:id/status': addressRecord('task', () => ({ status: 'done' })),
  'DELETE /tasks/:id': addressRecord('task'),
  'GET /tbm-reports': buildProjectQuery,
  'GET /tbm-reports/:id': addressRecord('report'),
  'PUT /tbm-reports/:id': addressRecord('report', ({ projectId, member, entry }) => ({
    projectId,
    date: entry.date,
    summary: '비계 해체',
    hazards: ['떨어짐'],
    measures: '안전대 체결',
    attendeeIds: [member.id],
  })),
  'PUT /tbm-reports/:id/confirmation': addressRecord('report', ({ report }) => ({
    revision: report.revision,
  })),
  'DELETE /tbm-reports/:id': addressRecord('report'),

  'GET /documents': buildProjectQuery,
  'GET /documents/:id/file': addressRecord('document'),
  'PUT /documents/:id/read': addressRecord('document'),
  'PUT /documents/:id/acknowledgement': addressRecord('document'),

  'GET /listings': buildEmptyRequest,
  'GET /listings/:id': addressRecord('listing'),
  'PUT /listings/:id': addressRecord('listing', ({ projectId }) => ({
    ...LISTING_TERMS,
    projectId,
    region: 'busan',
  })),
  'GET /applications': buildProjectQuery,
  'POST /applications': ({ outsider, listing }) => ({
    token: outsider.token,
    body: { listingId: listing.id },
  }),
  'PATCH /applications/:id': addressRecord('application', () => ({ status: 'accepted' })),
  'DELETE /applications/:id': ({ applicant, application }) => ({
    token: applicant.token,
    path: { id: application.id },
  }),

  'POST /link-codes': ({ unlinkedProject }) => ({ body: { projectId: unlinkedProject.id } }),
  'GET /company/projects': buildEmptyRequest,
  'POST /company/projects': ({ linkCode }) => ({ body: { linkCode: linkCode.code } }),
  'GET /company/projects/:id/members': addressRecord('project'),
  'GET /company/projects/:id/attendances': addressRecord('project'),
  'GET /company/projects/:id/tbm-reports': addressRecord('project'),
  'GET /company/projects/:id/tasks': addressRecord('project'),
  'GET /company/projects/:id/documents': addressRecord('project'),
  'PUT /company/tasks/:id': addressRecord('companyTask', buildTaskBody),
  'DELETE /company/tasks/:id': addressRecord('companyTask'),
  'POST /company/documents': ({ projectId, member }) => ({
    form: {
      id: randomUUID(),
      projectId,
      userId: member.id,
      type: 'payslip',
      period: '2026-02',
      file: TEST_PDF,
    },
    maxFileBytes: MAX_PDF_BYTES,
    recordName: 'document',
  }),
  'DELETE /company/documents/:id': addressRecord('document'),
};

/** Returns the sample request of `route`, which has the form 'METHOD /path'. */
export function buildSampleRequest(route: string, data: SampleData): SampleRequest {
  const buildRequest = SAMPLE_REQUESTS[route];
  if (!buildRequest) throw new Error(`SAMPLE_REQUESTS lacks ${route}`);
  const token = route.includes(' /company/') ? data.company.apiKey : data.leader.token;
  return { route, token, ...buildRequest(data) };
}

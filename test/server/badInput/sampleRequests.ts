import { randomUUID } from 'node:crypto';

import { MAX_PDF_BYTES, MAX_PHOTO_BYTES } from '@harupum/domain/limits';

import { LISTING_TERMS } from '../../listingTerms.ts';
import { TEST_PDF } from '../../testPdf.ts';
import { generateEmailAddress, NOW, TODAY } from '../fixtures.ts';
import { createTestImage } from '../photos.ts';
import { requestSignInCode } from './sampleData.ts';

const JPEG = await createTestImage(8, 6).jpeg().toBuffer();

const buildEmptyRequest = () => ({});
const buildProjectQuery = ({ projectId }) => ({ query: { projectId } });
const buildInvitePath = ({ invite }) => ({ path: { code: invite.code } });
const buildMembershipPath = ({ projectId, member }) => ({ path: { projectId, userId: member.id } });
const buildTaskBody = ({ projectId, member }) => ({
  projectId,
  title: '자재 정리',
  assigneeId: member.id,
  dueDate: TODAY,
});

/** Returns the builder of a request whose `:id` is the sample record `recordName`. */
function addressRecord(recordName, buildBody) {
  return (data) => ({ path: { id: data[recordName].id }, body: buildBody?.(data) });
}

/**
 * Builds one valid request for each route from the result of `createSampleData`. The caller is the
 * company for /company routes and otherwise the leader, unless `token` is set.
 */
export const SAMPLE_REQUESTS = {
  'GET /health': buildEmptyRequest,
  'GET /join/:code': buildInvitePath,
  'GET /auth/methods': buildEmptyRequest,
  'POST /auth/request': () => ({ body: { identifier: generateEmailAddress() } }),
  'POST /auth/verify': async () => ({ body: await requestSignInCode() }),
  'DELETE /auth/token': buildEmptyRequest,

  'GET /account': buildEmptyRequest,
  'PATCH /account': () => ({ body: { name: '박정수', trade: '형틀' } }),
  'DELETE /account': buildEmptyRequest,
  'PUT /account/push-token': () => ({ body: { platform: 'ios', pushToken: randomUUID() } }),
  'GET /sync': buildEmptyRequest,

  'GET /projects': buildEmptyRequest,
  'PUT /projects/:id': addressRecord('project', () => ({
    name: '교산 2공구',
    siteLat: 37.5,
    siteLng: 127,
    defaultWageKrw: 190_000,
    startDate: TODAY,
  })),
  'DELETE /projects/:id': addressRecord('unlinkedProject'),
  'GET /projects/:id/timesheet': ({ projectId }) => ({
    path: { id: projectId },
    query: { period: '2026-03' },
  }),

  'GET /attendances': buildProjectQuery,
  'PUT /attendances/:id': addressRecord('attendance', ({ projectId, attendance }) => ({
    projectId,
    clockInAt: attendance.clockInAt,
    clockOutAt: NOW,
    inLat: 37.5,
    inLng: 127,
  })),
  'DELETE /attendances/:id': addressRecord('attendance'),
  'GET /journal-entries': buildProjectQuery,
  'PUT /journal-entries/:id': addressRecord('entry', ({ projectId }) => ({
    projectId,
    date: TODAY,
    workUnits: 2,
  })),
  'DELETE /journal-entries/:id': addressRecord('entry'),
  'POST /journal-entries/:id/move': addressRecord('entry', () => ({ date: '2026-03-02' })),
  'PUT /expenses/:id': addressRecord('expense', ({ projectId }) => ({
    projectId,
    date: TODAY,
    category: 'tools',
    amountKrw: 5000,
  })),
  'DELETE /expenses/:id': addressRecord('expense'),

  'GET /pay-settings': buildEmptyRequest,
  'PUT /pay-settings/:projectId': ({ projectId }) => ({
    path: { projectId },
    body: { wageKrw: 200_000 },
  }),
  'PUT /payments/:id': addressRecord('payment', ({ projectId }) => ({
    projectId,
    period: '2026-02',
    paidDate: TODAY,
    amountKrw: 900_000,
  })),
  'DELETE /payments/:id': addressRecord('payment'),

  'GET /photos': buildProjectQuery,
  'POST /photos': ({ projectId, entry }) => ({
    form: { id: randomUUID(), projectId, entryId: entry.id, takenAt: NOW, file: JPEG },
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
  'PUT /tbm-reports/:id': addressRecord('report', ({ projectId, member }) => ({
    projectId,
    date: TODAY,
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
export async function buildSampleRequest(route, data) {
  const token = route.includes(' /company/') ? data.company.apiKey : data.leader.token;
  return { route, token, ...(await SAMPLE_REQUESTS[route](data)) };
}

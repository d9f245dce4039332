import type { Language, NotificationSettings } from '@harupum/domain/account';
import type { DocumentType } from '@harupum/domain/document';
import type { Task } from '@harupum/domain/task';

/** What happened. The recipient's language and switches are read at delivery. */
export type PushNotification = { projectId: string } & (
  | { type: 'taskAssigned'; taskId: string; source: Task['source']; title: string }
  | { type: 'issuePhoto'; caption: string }
  | { type: 'tbmToConfirm'; reportId: string }
  | { type: 'documentIssued'; documentId: string; documentType: DocumentType }
  | { type: 'applicationReceived'; applicantName: string }
  | { type: 'applicationAccepted' }
  | { type: 'applicationDeclined' }
);

export interface PushContent {
  /** The recipient's switch that turns the notification off. */
  setting: keyof NotificationSettings;
  /** True when only a current member of the project may receive it. */
  isTeamContent: boolean;
  /** The in-app path that a tap opens. */
  url: string;
  texts: Record<Language, { title: string; body: string }>;
}

const TASK_TITLES = {
  team: { ko: '새 작업을 맡았어요', en: 'New task for you' },
  company: { ko: '건설사가 작업을 맡겼어요', en: 'New task from the company' },
};

const DOCUMENT_TITLES = {
  contract: { ko: '근로계약서가 도착했어요', en: 'New contract' },
  payslip: { ko: '임금명세서가 도착했어요', en: 'New payslip' },
};

export function getPushContent(notification: PushNotification): PushContent {
  const projectPath = `/project/${notification.projectId}`;
  switch (notification.type) {
    case 'taskAssigned':
      return {
        setting: 'tasks',
        isTeamContent: true,
        url: `${projectPath}?tab=tasks&taskId=${notification.taskId}`,
        texts: {
          ko: { title: TASK_TITLES[notification.source].ko, body: notification.title },
          en: { title: TASK_TITLES[notification.source].en, body: notification.title },
        },
      };
    case 'issuePhoto':
      return {
        setting: 'issuePhotos',
        isTeamContent: true,
        url: `${projectPath}?tab=photos`,
        texts: {
          ko: {
            title: '현장에 문제가 있어요',
            body: notification.caption || '사진을 확인해 주세요.',
          },
          en: { title: 'Issue on site', body: notification.caption || 'Tap to see the photo.' },
        },
      };
    case 'tbmToConfirm':
      return {
        setting: 'tbmReports',
        isTeamContent: true,
        url: `/tbm/${notification.reportId}`,
        texts: {
          ko: { title: 'TBM 참석을 확인해 주세요', body: '위험요인과 안전대책을 읽어 주세요.' },
          en: { title: 'Confirm your TBM attendance', body: 'Read the hazards and measures.' },
        },
      };
    case 'documentIssued':
      return {
        setting: 'documents',
        isTeamContent: false,
        url: `/document/${notification.documentId}`,
        texts: {
          ko: { title: DOCUMENT_TITLES[notification.documentType].ko, body: '눌러서 열어 보세요.' },
          en: { title: DOCUMENT_TITLES[notification.documentType].en, body: 'Tap to open it.' },
        },
      };
    case 'applicationReceived':
      return {
        setting: 'applications',
        isTeamContent: true,
        url: `${projectPath}?tab=team`,
        texts: {
          ko: {
            title: '새 지원자가 있어요',
            body: `${notification.applicantName}님이 지원했어요.`,
          },
          en: { title: 'New applicant', body: `${notification.applicantName} applied to join.` },
        },
      };
    case 'applicationAccepted':
      return {
        setting: 'applications',
        isTeamContent: false,
        url: '/applications',
        texts: {
          ko: { title: '지원이 수락됐어요', body: '이제 팀원이에요. 현장을 확인해 보세요.' },
          en: { title: 'Application accepted', body: 'You are now on the team.' },
        },
      };
    case 'applicationDeclined':
      return {
        setting: 'applications',
        isTeamContent: false,
        url: '/applications',
        texts: {
          ko: { title: '이번에는 함께하지 못해요', body: '다른 팀을 찾아보세요.' },
          en: { title: 'Application declined', body: 'You can apply to another team.' },
        },
      };
  }
}

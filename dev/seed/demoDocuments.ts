// The content of the demo company's contract and payslip.
import type { JournalEntry } from '@harupum/domain/journalEntry';
import type { Project } from '@harupum/domain/project';
import { addMonths } from '@harupum/domain/time';
import { sumBy } from 'es-toolkit';

import { DEMO_COMPANY } from './demoCompany.ts';
import type { TablePdf } from './renderTablePdf.ts';
import type { TestLogin } from './testLogins.ts';

const ISSUER_LINE = `${DEMO_COMPANY.name} 대표이사`;

function formatWon(amountKrw: number): string {
  return `${amountKrw.toLocaleString('ko-KR')}원`;
}

function createPartiesSection(project: Project, worker: TestLogin): TablePdf['sections'][number] {
  return {
    heading: '기본 사항',
    rows: [
      ['사업주', DEMO_COMPANY.name],
      ['근로자', `${worker.name} (${worker.trade})`],
      ['현장', `${project.name}, ${project.siteAddress}`],
    ],
  };
}

export function createContractContent(project: Project, worker: TestLogin): TablePdf {
  return {
    title: '건설일용근로자 근로계약서',
    sections: [
      createPartiesSection(project, worker),
      {
        heading: '근로 조건',
        rows: [
          ['계약 기간', `${project.startDate}부터 해당 공정 종료일까지`],
          ['근로 시간', '07:00 ~ 17:00 (휴게 2시간 포함)'],
          ['근무일, 휴일', '월요일 ~ 금요일 근무, 주휴일은 일요일'],
          ['안전 보호구', '안전모, 안전화, 안전대를 사업주가 지급'],
        ],
      },
      {
        heading: '임금',
        rows: [
          ['일당', formatWon(project.defaultWageKrw)],
          ['지급일', '매월 말일 마감, 다음 달 10일'],
          ['지급 방법', '근로자 명의의 계좌에 입금'],
        ],
      },
    ],
    closingLines: ['이 계약에 없는 사항은 근로기준법에 따른다.', project.startDate, ISSUER_LINE],
  };
}

export function createPayslipContent(
  project: Project,
  worker: TestLogin,
  { period, entries }: { period: string; entries: JournalEntry[] },
): TablePdf {
  return {
    title: `임금명세서 (${period})`,
    sections: [
      createPartiesSection(project, worker),
      {
        heading: '지급 내역',
        rows: [
          ['지급일', `${addMonths(period, 1)}-10`],
          ['공수', sumBy(entries, ({ workUnits }) => workUnits).toFixed(1)],
          ['총액(세전)', formatWon(sumBy(entries, ({ payKrw }) => payKrw))],
        ],
      },
    ],
    closingLines: ['귀하의 노고에 감사드립니다.', ISSUER_LINE],
  };
}

// The content of the demo company's contract and payslip.
import type { Deduction } from '@harupum/domain/deductions';
import type { JournalEntry } from '@harupum/domain/journalEntry';
import { PAY_SETTINGS_DEFAULTS, type PaySettingsFields } from '@harupum/domain/paySettings';
import type { Project } from '@harupum/domain/project';
import { calculateSettlement, type PayEstimate } from '@harupum/domain/settlement';
import { addMonths } from '@harupum/domain/time';

import { DEMO_COMPANY } from './demoCompany.ts';
import type { TablePdf, TableRow, TableSection } from './renderTablePdf.ts';
import type { TestLogin } from './testLogins.ts';

const ISSUER_LINE = `${DEMO_COMPANY.name} 대표이사`;

const PAYROLL_SETTINGS: PaySettingsFields = {
  ...PAY_SETTINGS_DEFAULTS,
  deductionMode: 'dailyWorker',
  employmentInsurance: true,
  nationalPension: true,
  healthInsurance: true,
};

const DEDUCTION_LABELS: Record<Deduction['type'], string> = {
  incomeTax: '소득세',
  localIncomeTax: '지방소득세',
  nationalPension: '국민연금',
  healthInsurance: '건강보험료',
  longTermCare: '장기요양보험료',
  employmentInsurance: '고용보험료',
};

function formatWon(amountKrw: number): string {
  return `${amountKrw.toLocaleString('ko-KR')}원`;
}

function createPartiesSection(project: Project, worker: TestLogin): TableSection {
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

function createDeductionsSection({ deductions, netKrw }: PayEstimate): TableSection {
  const rows = deductions.map(({ type, amountKrw }): TableRow => [
    DEDUCTION_LABELS[type],
    formatWon(amountKrw),
  ]);
  return { heading: '공제 내역', rows: [...rows, ['실수령액', formatWon(netKrw)]] };
}

export function createPayslipContent(
  project: Project,
  worker: TestLogin,
  { period, entries }: { period: string; entries: JournalEntry[] },
): TablePdf {
  const settlement = calculateSettlement({
    period,
    entries,
    payments: [],
    settings: PAYROLL_SETTINGS,
  });
  return {
    title: `임금명세서 (${period})`,
    sections: [
      createPartiesSection(project, worker),
      {
        heading: '지급 내역',
        rows: [
          ['지급일', `${addMonths(period, 1)}-10`],
          ['근무일수', `${settlement.daysWorked}일`],
          ['공수', settlement.workUnits.toFixed(1)],
          ['총액(세전)', formatWon(settlement.grossKrw)],
        ],
      },
      ...(settlement.estimate ? [createDeductionsSection(settlement.estimate)] : []),
    ],
    closingLines: ['귀하의 노고에 감사드립니다.', ISSUER_LINE],
  };
}

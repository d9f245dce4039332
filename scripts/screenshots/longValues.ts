import { MAX_AMOUNT_KRW, MAX_SHORT_TEXT_LENGTH } from '@harupum/domain/limits';
import type { Page } from '@playwright/test';

import { DEMO_COMPANY } from '@/dev/seed/demoCompany';
import { TEST_LOGINS } from '@/dev/seed/testLogins';

const WAGE_KEYS = ['defaultWageKrw', 'wageKrw', 'payMaxKrw'];

// A long name starts with the demo name, so a scene finds it by the same text.
const NAME_GROUPS = [
  {
    names: ['한빛아파트 2공구', '성수동 상가 리모델링', '동탄 물류센터 신축'],
    padding: ' 지하주차장 및 근린생활시설 철근콘크리트 골조공사',
    length: MAX_SHORT_TEXT_LENGTH,
  },
  {
    names: [TEST_LOGINS.worker.name, TEST_LOGINS.leader.name, '서민호'],
    padding: ' Abdurakhmanov Mukhammadjon Ulugbekovich',
    length: 43,
  },
  { names: [DEMO_COMPANY.name], padding: '산업개발 주식회사 수도권 동부 주택사업본부', length: 27 },
];

function replaceWithLongValue(this: { workUnits?: number }, key: string, value: unknown): unknown {
  if (key === 'payKrw' && this.workUnits !== undefined) return this.workUnits * MAX_AMOUNT_KRW;
  if (typeof value === 'number' && WAGE_KEYS.includes(key)) return MAX_AMOUNT_KRW;
  if (typeof value !== 'string') return value;
  const group = NAME_GROUPS.find(({ names }) => names.includes(value));
  return group ? value.padEnd(group.length, group.padding) : value;
}

/** Rewrites the API's JSON responses to `page`, which leaves the demo data unchanged. */
export async function routeLongValues(page: Page, apiUrl: string): Promise<void> {
  await page.route(`${apiUrl}/**`, async (route) => {
    const response = await route.fetch();
    const isJson = response.headers()['content-type']?.startsWith('application/json');
    if (!isJson || !response.ok()) return route.fulfill({ response });
    const json: unknown = JSON.parse(await response.text(), replaceWithLongValue);
    return route.fulfill({ response, json });
  });
}

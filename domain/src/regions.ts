import { z } from 'zod';

import type { Language } from './account.ts';

export const regionIdSchema = z.enum([
  'seoul',
  'busan',
  'daegu',
  'incheon',
  'daejeon',
  'ulsan',
  'sejong',
  'gyeonggi',
  'gangwon',
  'chungbuk',
  'chungnam',
  'jeonbuk',
  'jeonnam-gwangju',
  'gyeongbuk',
  'gyeongnam',
  'jeju',
]);
export type RegionId = z.infer<typeof regionIdSchema>;

export const REGION_LABELS: Record<RegionId, Record<Language, string>> = {
  seoul: { ko: '서울', en: 'Seoul' },
  busan: { ko: '부산', en: 'Busan' },
  daegu: { ko: '대구', en: 'Daegu' },
  incheon: { ko: '인천', en: 'Incheon' },
  daejeon: { ko: '대전', en: 'Daejeon' },
  ulsan: { ko: '울산', en: 'Ulsan' },
  sejong: { ko: '세종', en: 'Sejong' },
  gyeonggi: { ko: '경기', en: 'Gyeonggi' },
  gangwon: { ko: '강원', en: 'Gangwon' },
  chungbuk: { ko: '충북', en: 'Chungbuk' },
  chungnam: { ko: '충남', en: 'Chungnam' },
  jeonbuk: { ko: '전북', en: 'Jeonbuk' },
  'jeonnam-gwangju': { ko: '전남·광주', en: 'Jeonnam-Gwangju' },
  gyeongbuk: { ko: '경북', en: 'Gyeongbuk' },
  gyeongnam: { ko: '경남', en: 'Gyeongnam' },
  jeju: { ko: '제주', en: 'Jeju' },
};

import { z } from 'zod';

import type { Language } from './account.ts';

export const tradeIdSchema = z.enum([
  'general',
  'helper',
  'rebar',
  'formwork',
  'carpentry',
  'concrete',
  'scaffolding',
  'masonry',
  'plastering',
  'tiling',
  'waterproofing',
  'painting',
  'earthwork',
  'wallpaper',
  'drywall',
  'windows',
  'stone',
  'plumbing',
  'ducting',
  'electrical',
  'welding',
  'steel',
  'demolition',
  'lifting',
  'signalling',
  'other',
]);
export type TradeId = z.infer<typeof tradeIdSchema>;

interface Trade {
  labels: Record<Language, string>;
  /** Terms used on sites. One synonym may belong to several trades. */
  synonyms: string[];
}

export const TRADES: Record<TradeId, Trade> = {
  general: { labels: { ko: '보통인부', en: 'General labour' }, synonyms: ['잡부', '용역'] },
  helper: { labels: { ko: '조공', en: 'Helper' }, synonyms: ['데모도'] },
  rebar: { labels: { ko: '철근', en: 'Rebar' }, synonyms: ['철근공', '배근'] },
  formwork: {
    labels: { ko: '형틀목공', en: 'Formwork' },
    synonyms: ['목수', '형틀목수', '거푸집', '유로폼', '알폼'],
  },
  carpentry: {
    labels: { ko: '내장목공', en: 'Interior carpentry' },
    synonyms: ['목수', '내장목수'],
  },
  concrete: { labels: { ko: '콘크리트', en: 'Concrete' }, synonyms: ['타설', '공구리'] },
  scaffolding: { labels: { ko: '비계', en: 'Scaffolding' }, synonyms: ['아시바', '동바리'] },
  masonry: { labels: { ko: '조적', en: 'Masonry' }, synonyms: ['벽돌', '쓰미'] },
  plastering: { labels: { ko: '미장', en: 'Plastering' }, synonyms: ['견출'] },
  tiling: { labels: { ko: '타일', en: 'Tiling' }, synonyms: ['메지', '줄눈'] },
  waterproofing: { labels: { ko: '방수', en: 'Waterproofing' }, synonyms: ['우레탄', '코킹'] },
  painting: { labels: { ko: '도장', en: 'Painting' }, synonyms: ['페인트', '뺑끼'] },
  earthwork: { labels: { ko: '토공·조경', en: 'Earthwork and landscaping' }, synonyms: ['토목'] },
  wallpaper: { labels: { ko: '도배', en: 'Wallpaper' }, synonyms: ['장판'] },
  drywall: { labels: { ko: '경량', en: 'Drywall' }, synonyms: ['수장', '석고'] },
  windows: { labels: { ko: '창호', en: 'Windows' }, synonyms: ['샷시', '새시', '유리'] },
  stone: { labels: { ko: '석공', en: 'Stonework' }, synonyms: ['석재'] },
  plumbing: { labels: { ko: '배관', en: 'Plumbing' }, synonyms: ['설비'] },
  ducting: { labels: { ko: '덕트', en: 'Ducting' }, synonyms: ['닥트'] },
  electrical: { labels: { ko: '전기', en: 'Electrical' }, synonyms: ['전공', '내선', '포설'] },
  welding: { labels: { ko: '용접', en: 'Welding' }, synonyms: ['제관', '알곤'] },
  steel: { labels: { ko: '철골', en: 'Structural steel' }, synonyms: ['강구조'] },
  demolition: {
    labels: { ko: '철거·해체', en: 'Demolition' },
    synonyms: ['하스리', '할석', '바라시'],
  },
  lifting: { labels: { ko: '양중', en: 'Lifting' }, synonyms: ['곰방'] },
  signalling: { labels: { ko: '신호수', en: 'Signalling' }, synonyms: ['유도원', '화기감시'] },
  other: { labels: { ko: '기타', en: 'Other' }, synonyms: [] },
};

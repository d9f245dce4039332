import type { Language } from '@harupum/domain/account';
import type { Coordinates } from '@harupum/domain/geofence';

export interface Landmark extends Coordinates {
  names: Record<Language, string>;
}

/** Labelled at every zoom, because its outline is too small to see at most of them. */
export const DOKDO: Landmark = {
  names: { ko: '독도', en: 'Dokdo' },
  latitude: 37.236,
  longitude: 131.867,
};

/** Labelled while the districts are too small to name, in order of priority. */
export const CITIES: Landmark[] = [
  { names: { ko: '서울', en: 'Seoul' }, latitude: 37.57, longitude: 126.98 },
  { names: { ko: '부산', en: 'Busan' }, latitude: 35.18, longitude: 129.08 },
  { names: { ko: '대구', en: 'Daegu' }, latitude: 35.87, longitude: 128.6 },
  { names: { ko: '대전', en: 'Daejeon' }, latitude: 36.35, longitude: 127.38 },
  { names: { ko: '광주', en: 'Gwangju' }, latitude: 35.16, longitude: 126.85 },
  { names: { ko: '제주', en: 'Jeju' }, latitude: 33.4, longitude: 126.55 },
  { names: { ko: '인천', en: 'Incheon' }, latitude: 37.46, longitude: 126.71 },
  { names: { ko: '울산', en: 'Ulsan' }, latitude: 35.54, longitude: 129.31 },
  { names: { ko: '수원', en: 'Suwon' }, latitude: 37.26, longitude: 127.03 },
  { names: { ko: '청주', en: 'Cheongju' }, latitude: 36.64, longitude: 127.49 },
  { names: { ko: '전주', en: 'Jeonju' }, latitude: 35.82, longitude: 127.15 },
  { names: { ko: '강릉', en: 'Gangneung' }, latitude: 37.75, longitude: 128.88 },
  { names: { ko: '춘천', en: 'Chuncheon' }, latitude: 37.88, longitude: 127.73 },
  { names: { ko: '원주', en: 'Wonju' }, latitude: 37.34, longitude: 127.92 },
  { names: { ko: '포항', en: 'Pohang' }, latitude: 36.02, longitude: 129.34 },
  { names: { ko: '안동', en: 'Andong' }, latitude: 36.57, longitude: 128.73 },
  { names: { ko: '진주', en: 'Jinju' }, latitude: 35.18, longitude: 128.11 },
  { names: { ko: '여수', en: 'Yeosu' }, latitude: 34.76, longitude: 127.66 },
  { names: { ko: '목포', en: 'Mokpo' }, latitude: 34.81, longitude: 126.39 },
  { names: { ko: '울릉', en: 'Ulleung' }, latitude: 37.5, longitude: 130.87 },
];

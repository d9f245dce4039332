import { getInAppPath } from './getInAppPath';

test.each([
  ['/', '/'],
  ['/project/1?tab=tasks', '/project/1?tab=tasks'],
  ['harupum://join/ABCD2345', '/join/ABCD2345'],
  ['harupum:///join/ABCD2345', '/join/ABCD2345'],
])('getInAppPath reads %s as %s', (url, expectedPath) => {
  expect(getInAppPath(url)).toBe(expectedPath);
});

test.each([
  '',
  'https://harupum.test/join/1',
  '//harupum.test',
  '/\\harupum.test',
  'tel:01012345678',
])('getInAppPath returns null for "%s"', (url) => {
  expect(getInAppPath(url)).toBeNull();
});

import { nativeKeyValueStore as store } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await store.setItem('a', '1');
  await store.setItem('b', '2');
});

test('getItem returns the stored value', async () => {
  expect(await store.getItem('a')).toBe('1');
});

test('getItems returns values in the order of keys, with null for a missing key', async () => {
  expect(await store.getItems(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
});

test('removeItems removes only the given keys', async () => {
  await store.removeItems(['a']);

  expect(await store.getAllKeys()).toEqual(['b']);
});

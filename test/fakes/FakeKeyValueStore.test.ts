import { FakeKeyValueStore } from './FakeKeyValueStore';

test('a value over 2 MB of UTF-8 can be written but not read', async () => {
  const store = new FakeKeyValueStore();

  await store.setItem('history', '품'.repeat(700_000));

  await expect(store.getItems(['history'])).rejects.toThrow('Row too big');
});

test('stopWritesAfter discards the writes after writeCount', async () => {
  const store = new FakeKeyValueStore();
  store.stopWritesAfter(1);

  await store.setItem('first', '1');
  void store.setItem('second', '2');

  expect(await store.getAllKeys()).toEqual(['first']);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit/math';

import { buildMenuItem } from '@/test/support/builders';

import { createListWriter, loadList } from './list-persister';

const records = range(120).map((id) => ({ id }));

test('a list that was never stored is undefined', async () => {
  expect(await loadList('list')).toBeUndefined();
});

test.each([0, 49, 50, 120])(
  'loadList returns %d records after the list is truncated to them',
  async (recordCount) => {
    const writeList = createListWriter('list');
    await writeList(records);

    await writeList(records.slice(0, recordCount));

    expect(await loadList('list')).toEqual(records.slice(0, recordCount));
  },
);

test('a changed record rewrites only its chunk', async () => {
  const writeList = createListWriter('list');
  await writeList(records);

  await writeList([...records.slice(0, -1), { id: 'changed' }]);

  expect(AsyncStorage.multiSet.mock.lastCall[0].map(([key]) => key)).toEqual(['list/2', 'list']);
});

test('the write after a failed one stores everything', async () => {
  const writeList = createListWriter('list');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));
  await expect(writeList(records)).rejects.toThrow('disk full');

  await writeList(records);

  expect(await loadList('list')).toEqual(records);
});

test('no value exceeds the 2 MB that Android can read for 2,000 items with full descriptions', async () => {
  await createListWriter('list')(
    range(2000).map(() => buildMenuItem({ description: 'ก'.repeat(300) })),
  );

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(Math.max(...entries.map(([, value]) => Buffer.byteLength(value)))).toBeLessThan(2_000_000);
});

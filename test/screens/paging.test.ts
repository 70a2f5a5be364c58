import { act, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { router } from 'expo-router';
import { SectionList } from 'react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { buildEvent } from '@/test/support/builders';
import { findButton, pressButton } from '@/test/support/interactions';

/** The list is virtualized, so its props hold more records than it renders. */
function countLoadedRecords() {
  return screen.UNSAFE_getAllByType(SectionList)[0].props.sections[0].data.length;
}

beforeEach(async () => {
  const events = range(25).map((index) =>
    buildEvent({ status: 'cancelled', title: `Quiz ${index}` }),
  );
  await launchAppAsOwner('/promotions?kind=event', { events });
  await findButton('Show older');
});

async function loadSecondPage() {
  await pressButton('Show older');
  await waitFor(() => expect(countLoadedRecords()).toBeGreaterThan(21));
}

test('the first page has 20 finished records', () => {
  expect(countLoadedRecords()).toBe(20);
});

test('"Show older" loads the next page', async () => {
  await loadSecondPage();

  expect(countLoadedRecords()).toBe(25);
});

test('opening the diner preview keeps the loaded pages', async () => {
  await loadSecondPage();

  act(() => router.navigate('/preview'));
  await screen.findByText('No dishes to show');

  expect(countLoadedRecords()).toBe(25);
});

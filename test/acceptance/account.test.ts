import { screen } from '@testing-library/react-native';

import { createFakeMediaStore } from '@/dev/fakes/fake-media-store';
import { launchApp, launchAppAsOwner } from '@/test/support/app';
import { createCredentials } from '@/test/support/backend';
import { buildRecordsOfEveryKind } from '@/test/support/builders';
import { fillField, fillFields, pressButton } from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

test('1. a new owner signs up, completes the setup and gets an empty Dashboard', async () => {
  const { email, password } = createCredentials();
  await launchApp();

  await pressButton('Create an account');
  await screen.findByText('Create your account');
  await fillFields({ 'E-mail': email, Password: password });
  await pressButton('Sign up');
  await fillFields({ 'Restaurant name': 'Cedar Grill', Phone: '020 7946 0000' });
  await pressButton('Next');
  await fillField('Search for your address', 'London');
  await pressButton('12 Market Street, London');
  await pressButton('Next');
  await pressButton('Logo: Library');
  await screen.findByLabelText('Logo preview');
  await pressButton('Save');

  expect(await screen.findByLabelText('Active offers: 0')).toBeVisible();
  expect(screen.getByLabelText('Upcoming events: 0')).toBeVisible();
  expect(screen.getByLabelText('Happy hours today: 0')).toBeVisible();
  expect(screen.getByText('Add your first menu item')).toBeVisible();
  expect(screen.getByText('No pushes sent yet')).toBeVisible();
});

test('11. a deleted account cannot sign in and leaves no records or images', async () => {
  const records = buildRecordsOfEveryKind();
  const mediaStore = createFakeMediaStore(() => false);
  const { account } = await launchAppAsOwner('/profile', records, { mediaStore });
  await mediaStore.upload('file:///dish.jpg', `${account.uid}/menuItem`, jest.fn());

  await pressButton('Delete account and data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
  await screen.findByText('Your account and data have been deleted');
  await pressButton('I already have an account');
  await fillFields({ 'E-mail': account.email, Password: account.password });
  await pressButton('Sign in');

  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  for (const collectionName of [...Object.keys(records), 'owners']) {
    expect(await backend.listRecords(collectionName, account)).toEqual([]);
  }
  expect(await backend.getRecord('restaurants', account.uid)).toBeUndefined();
  expect(mediaStore.files).toEqual([]);
});

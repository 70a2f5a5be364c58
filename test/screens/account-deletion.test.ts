import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { deleteAccount } from '@/functions/src/accounts/delete-account';
import { killApp, launchApp, launchAppAsOwner } from '@/test/support/app';
import { expectText, fillField, fillFields, pressButton } from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

const DELETED_MESSAGE = 'Your account and data have been deleted';

/** Backdates `auth_time` in the stored ID token, which the Auth emulator leaves unsigned. */
async function backdateStoredSignIn() {
  const key = (await AsyncStorage.getAllKeys()).find((name) =>
    name.startsWith('firebase:authUser'),
  );
  const user = JSON.parse(await AsyncStorage.getItem(key));
  const [header, payload] = user.stsTokenManager.accessToken.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const oldPayload = Buffer.from(
    JSON.stringify({ ...claims, auth_time: claims.auth_time - 360 }),
  ).toString('base64url');
  user.stsTokenManager.accessToken = `${header}.${oldPayload}.`;
  await AsyncStorage.setItem(key, JSON.stringify(user));
}

test('nothing is deleted without the word DELETE', async () => {
  const { account } = await launchAppAsOwner('/delete-account');

  await fillField('Type DELETE to confirm', 'yes');
  await pressButton('Delete everything');

  expect(await screen.findByText('Type DELETE to continue')).toBeVisible();
  expect(await backend.getRecord('owners', account.uid)).toBeDefined();
});

test('an account can be deleted from the setup', async () => {
  await launchAppAsOwner('/', { restaurant: null });

  await pressButton('Account');
  await pressButton('Delete account and data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');

  await expectText(DELETED_MESSAGE);
});

test.each([
  ['the right password', '', DELETED_MESSAGE],
  ['a wrong password', 'x', 'Wrong e-mail or password'],
])('reauthentication with %s shows its result', async (_description, passwordSuffix, expected) => {
  const { account } = await launchAppAsOwner('/');
  await screen.findByText('Cedar Grill');
  await killApp();
  await backdateStoredSignIn();
  await launchApp({ route: '/delete-account' });

  await fillFields({
    'Type DELETE to confirm': 'DELETE',
    Password: account.password + passwordSuffix,
  });
  await pressButton('Delete everything');

  await expectText(expected);
});

test('a second device returns to Welcome, even from a form with changes', async () => {
  const { account } = await launchAppAsOwner('/menu/item');
  await fillField('Name', 'Hummus');

  await deleteAccount(backend, { uid: account.uid, signedInAt: Date.now() }, new Date());

  expect(await screen.findByLabelText('Welcome to Platebell')).toBeVisible();
});

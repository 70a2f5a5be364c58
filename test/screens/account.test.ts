import { screen, waitFor } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { AppState, Linking } from 'react-native';

import { launchApp, launchAppAsOwner } from '@/test/support/app';
import { expectRecord } from '@/test/support/assertions';
import { createCredentials } from '@/test/support/backend';
import { expectTextRemoval, fillFields, pressButton } from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

async function launchUnverifiedAccount() {
  const account = await backend.seedAccount();
  await backend.auth.updateUser(account.uid, { emailVerified: false });
  await launchApp({ account });
  await screen.findByText(/^Confirm /);
  return account;
}

function expectAuthEmail(expectedFields) {
  return waitFor(async () =>
    expect(await backend.listAuthEmails()).toContainEqual(expect.objectContaining(expectedFields)),
  );
}

test('signing up sends a verification link', async () => {
  const { email, password } = createCredentials();
  await launchApp({ route: '/sign-up' });
  await fillFields({ 'E-mail': email, Password: password });

  await pressButton('Sign up');

  await expectAuthEmail({ email, requestType: 'VERIFY_EMAIL' });
});

describe('the verification notice', () => {
  test('sends the link again', async () => {
    const { email } = await launchUnverifiedAccount();

    await pressButton('Send the link');

    await expectAuthEmail({ email, requestType: 'VERIFY_EMAIL' });
  });

  test('stays dismissed after a restart', async () => {
    await launchUnverifiedAccount();
    await pressButton('Dismiss');

    await launchApp();

    await screen.findByLabelText(/^Active offers/);
    expect(screen.queryByText(/^Confirm /)).not.toBeOnTheScreen();
  });

  test('is removed when the app returns to the foreground after verification', async () => {
    const { uid } = await launchUnverifiedAccount();
    await backend.auth.updateUser(uid, { emailVerified: true });

    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');

    await expectTextRemoval(/^Confirm /);
  });
});

test('Change e-mail sends a link to the new address', async () => {
  const { account } = await launchAppAsOwner('/profile');
  const newEmail = createCredentials().email;
  await pressButton('Change e-mail');
  await fillFields({ 'New e-mail': newEmail, Password: account.password });

  await pressButton('Send confirmation link');

  await screen.findByText('Check your inbox');
  await expectAuthEmail({ newEmail, requestType: 'VERIFY_AND_CHANGE_EMAIL' });
});

test('the owner record gets a changed address at the next sign-in', async () => {
  const account = { ...(await backend.seedAccount()), email: createCredentials().email };
  await backend.auth.updateUser(account.uid, { email: account.email });

  await launchApp({ account });

  await expectRecord('owners', account.uid, { email: account.email });
});

test('Change password makes the new password valid', async () => {
  const { account, firebase } = await launchAppAsOwner('/change-password');
  await fillFields({ 'Current password': account.password, 'New password': 'battery staple' });

  await pressButton('Save password');

  await screen.findByText('Password changed');
  await expect(
    signInWithEmailAndPassword(firebase.auth, account.email, 'battery staple'),
  ).resolves.toBeDefined();
});

test.each([
  ['sign-up', () => launchApp({ route: '/sign-up' })],
  ['the Profile tab', () => launchAppAsOwner('/profile')],
])('%s links to privacyPolicyUrl', async (_screenName, launchScreen) => {
  const { privacyPolicyUrl } = await launchScreen();

  await pressButton('Privacy policy');

  expect(Linking.openURL).toHaveBeenCalledWith(privacyPolicyUrl);
});

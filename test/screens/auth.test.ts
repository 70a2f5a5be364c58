import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, launchAppAsOwner } from '@/test/support/app';
import { buildMenuItem } from '@/test/support/builders';
import { fillField, fillFields, pressButton, pressTab } from '@/test/support/interactions';
import { backend } from '@/test/support/shared-backend';

async function signIn({ email, password }) {
  await pressButton('I already have an account');
  await fillFields({ 'E-mail': email, Password: password });
  await pressButton('Sign in');
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByLabelText('Welcome to Platebell');
}

test('signing in opens the Dashboard, however the e-mail is spaced or capitalized', async () => {
  const account = await backend.seedAccount();
  await launchApp();

  await signIn({ ...account, email: ` ${account.email.toUpperCase()} ` });

  expect(await screen.findByLabelText('Active offers: 0')).toBeVisible();
});

test('signing in without a restaurant opens the setup', async () => {
  await launchApp();

  await signIn(await backend.seedAccount({ restaurant: null }));

  expect(await screen.findByText('Profile setup')).toBeVisible();
});

test('a wrong password shows a toast and keeps the e-mail', async () => {
  const { email } = await backend.seedAccount();
  await launchApp();

  await signIn({ email, password: 'wrong password' });

  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
});

test('invalid sign-up fields get inline errors', async () => {
  await launchApp({ route: '/sign-up' });

  await fillFields({ 'E-mail': 'not an e-mail', Password: 'short' });
  await pressButton('Sign up');

  expect(await screen.findByText('Enter an e-mail like name@example.com')).toBeVisible();
  expect(screen.getByText('Use at least 8 characters')).toBeVisible();
});

test('signing up with a registered e-mail shows an error', async () => {
  const { email, password } = await backend.seedAccount();
  await launchApp({ route: '/sign-up' });

  await fillFields({ 'E-mail': email, Password: password });
  await pressButton('Sign up');

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

test('a password reset sends a link to the typed e-mail', async () => {
  const { email } = await backend.seedAccount();
  await launchApp();

  await pressButton('I already have an account');
  await fillField('E-mail', email);
  await pressButton('Forgot your password?');
  await pressButton('Send reset link');
  await screen.findByText(/a reset link is on its way/);

  expect(await backend.listAuthEmails()).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('the session survives a restart', async () => {
  const account = await backend.seedAccount();
  await launchApp();
  await signIn(account);
  await screen.findByText('Cedar Grill');

  await launchApp();
  await backend.updateRecord('restaurants', account.uid, { name: 'Cedar House' });

  expect(await screen.findByText('Cedar House')).toBeVisible();
});

describe('a deep link', () => {
  test.each(['/menu/item', '/setup', '/delete-account', '/unknown'])(
    'to %s opens Welcome when signed out',
    async (route) => {
      await launchApp({ route });

      expect(await screen.findByLabelText('Welcome to Platebell')).toBeVisible();
    },
  );

  test('to an editor opens the setup for an owner without a restaurant', async () => {
    await launchAppAsOwner('/promotions/offer', { restaurant: null });

    expect(await screen.findByText('Profile setup')).toBeVisible();
  });

  test.each(['/setup', '/welcome', '/unknown'])(
    'to %s opens the Dashboard for an owner with a restaurant',
    async (route) => {
      await launchAppAsOwner(route);

      expect(await screen.findByLabelText('Active offers: 0')).toBeVisible();
    },
  );

  test.each(['/menu/item', '/delete-account'])(
    'to %s goes back to the Dashboard',
    async (route) => {
      await launchAppAsOwner(route);
      await screen.findByText(/^(Save|Delete everything)$/);

      await pressButton('Back');

      expect(await screen.findByLabelText('Active offers: 0')).toBeVisible();
    },
  );

  test.each(['missing', 'a%2Fb'])('to the offer %p shows the not-found screen', async (id) => {
    await launchAppAsOwner(`/promotions/offer?id=${id}`);

    expect(await screen.findByText('This offer no longer exists')).toBeVisible();
  });
});

describe('signing out', () => {
  test('erases the lists and drafts of the account', async () => {
    await launchAppAsOwner('/menu/item', { menuItems: [buildMenuItem()] });
    await fillField('Name', 'Secret dish');
    await launchApp({ route: '/profile' });

    await signOut();

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['session']));
  });

  test('clears the query cache before the next account signs in', async () => {
    await launchAppAsOwner('/profile', { menuItems: [buildMenuItem()] });
    await signOut();

    await signIn(await backend.seedAccount());
    await pressTab('Menu');

    expect(await screen.findByText('Your menu is empty')).toBeVisible();
  });

  test('from the setup clears auth.currentUser', async () => {
    const { firebase } = await launchAppAsOwner('/', { restaurant: null });
    await pressButton('Account');

    await signOut();

    expect(firebase.auth.currentUser).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';

import { launchAppAsOwner } from '@/test/support/app';
import { pressButton } from '@/test/support/interactions';

const renderError = new Error('The picker failed to render.');
let consoleSpy;

// React logs each error that a boundary catches.
beforeEach(() => {
  consoleSpy = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => consoleSpy.mockRestore());

async function causeRenderError() {
  const DateTimePicker = () => {
    throw renderError;
  };
  const services = await launchAppAsOwner('/', {}, { DateTimePicker });
  await pressButton('Create offer');
  await pressButton('Start date');
  await screen.findByText('Something went wrong');
  return services;
}

test('a render error is reported', async () => {
  const { crashReporter } = await causeRenderError();

  expect(crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

test('"Try again" renders the Dashboard', async () => {
  await causeRenderError();

  await pressButton('Try again');

  expect(await screen.findByLabelText('Active offers: 0')).toBeVisible();
});

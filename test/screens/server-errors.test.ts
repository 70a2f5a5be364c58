import { once } from 'node:events';
import { createServer } from 'node:http';

import { screen } from '@testing-library/react-native';

import { ServerError } from '@/src/lib/errors';
import { launchAppAsOwner } from '@/test/support/app';
import { buildOffer } from '@/test/support/builders';
import { EMULATOR_HOST, EMULATOR_PORTS } from '@/test/support/client';

let server;
let crashReporter;

beforeEach(async () => {
  server = createServer((_request, response) => response.writeHead(500).end());
  await once(server.listen(0, EMULATOR_HOST), 'listening');
  const offer = buildOffer();
  ({ crashReporter } = await launchAppAsOwner(
    `/pushes/new?kind=offer&id=${offer.id}`,
    { offers: [offer] },
    { ports: { ...EMULATOR_PORTS, functions: server.address() } },
  ));
  await screen.findByText(/went wrong on our side/);
});

afterEach(() => server.close().closeAllConnections());

test('HTTP 500 from a callable does not show the Offline banner', () => {
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

test('HTTP 500 from a callable is reported', () => {
  expect(crashReporter.reportError).toHaveBeenCalledWith(expect.any(ServerError));
});

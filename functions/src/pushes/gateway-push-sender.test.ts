import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createGatewayPushSender } from './gateway-push-sender';
import { PushRejectedError } from './push-sender';

let server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function startGateway(handleRequest, timeoutMs) {
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/push`;
  const pushSender = createGatewayPushSender({ url, getSecret: () => 'secret', timeoutMs });
  return () =>
    pushSender.send(['a', 'b'], 'Title', 'Body', {
      restaurantId: 'r',
      sourceType: 'offer',
      sourceId: 'o',
    });
}

test('posts the message with the bearer secret', async () => {
  let received;
  const sendMessage = await startGateway(async (request, response) => {
    received = {
      method: request.method,
      authorization: request.headers.authorization,
      body: await json(request),
    };
    response.end('{"sent":2,"failed":0}');
  });

  await sendMessage();

  expect(received).toEqual({
    method: 'POST',
    authorization: 'Bearer secret',
    body: {
      tokens: ['a', 'b'],
      title: 'Title',
      body: 'Body',
      source: { restaurantId: 'r', sourceType: 'offer', sourceId: 'o' },
    },
  });
});

test('returns the counts of the gateway', async () => {
  const sendMessage = await startGateway((_request, response) =>
    response.end('{"sent":1,"failed":1,"extra":true}'),
  );

  expect(await sendMessage()).toEqual({ sent: 1, failed: 1 });
});

test.each([
  [500, '{"sent":2,"failed":0}'],
  [307, '{"sent":2,"failed":0}'],
  [200, '<html>'],
  [200, 'null'],
  [200, '{"sent":"2","failed":0}'],
  [200, '{"sent":3,"failed":-1}'],
  [200, '{"sent":5,"failed":0}'],
])('rejects a reply with status %d and body %s', async (status, body) => {
  const sendMessage = await startGateway((_request, response) =>
    response.writeHead(status, { Location: '/other' }).end(body),
  );

  await expect(sendMessage()).rejects.toThrow();
});

test('rejects with TimeoutError after timeoutMs', async () => {
  const sendMessage = await startGateway(jest.fn(), 50);

  await expect(sendMessage()).rejects.toMatchObject({ name: 'TimeoutError' });
});

test.each([
  [401, 'PushRejectedError'],
  [503, 'PushRejectedError'],
  [502, 'Error'],
])('HTTP %d rejects with %s', async (status, name) => {
  const sendMessage = await startGateway((_request, response) => response.writeHead(status).end());

  await expect(sendMessage()).rejects.toMatchObject({ name });
});

test('ECONNREFUSED rejects with PushRejectedError', async () => {
  const sendMessage = await startGateway(jest.fn());
  await once(server.close(), 'close');

  await expect(sendMessage()).rejects.toThrow(PushRejectedError);
});

test('a connection that closes after the request rejects with the error of fetch', async () => {
  const sendMessage = await startGateway((request) => request.socket.destroy());

  await expect(sendMessage()).rejects.toThrow('fetch failed');
});

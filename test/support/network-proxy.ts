import { EventEmitter, once } from 'node:events';
import { connect, createServer } from 'node:net';

import { noop } from 'es-toolkit/function';

import { EMULATOR_HOST, EMULATOR_PORTS } from './client';

/** Every commit of the app sets this field, and no other request contains its name. */
export const COMMIT_REQUEST_TEXT = 'updatedAt';

/** Creates a TCP proxy on loopback in front of the emulators. `ports` is valid after `startServers`. */
export function createNetworkProxy() {
  const sockets = new Set();
  const requests = new EventEmitter();
  const servers = [];
  const ports = {};
  let fault = null;

  function forwardData(source, destination, droppingFaults) {
    const isDropping = () => droppingFaults.includes(fault);
    sockets.add(source);
    source.on('data', (data) => isDropping() || destination.write(data));
    source.on('error', noop);
    source.on('close', () => {
      sockets.delete(source);
      if (!isDropping()) destination.destroy();
    });
  }

  async function startServer(serviceName) {
    const server = createServer({ noDelay: true }, (client) => {
      if (fault === 'reset') return client.resetAndDestroy();
      const emulator = connect({
        port: EMULATOR_PORTS[serviceName].port,
        host: EMULATOR_HOST,
        noDelay: true,
      });
      client.on('data', (data) => requests.emit('data', data, emulator));
      forwardData(client, emulator, ['stalled']);
      forwardData(emulator, client, ['stalled', 'responses-dropped']);
    });
    await once(server.listen(0, EMULATOR_HOST), 'listening');
    servers.push(server);
    ports[serviceName] = server.address();
  }

  /** Calls `onRequest` before the next request that contains `requestText` is forwarded. */
  function interceptRequest(requestText, onRequest) {
    requests.on('data', function checkData(data, emulator) {
      if (!data.includes(requestText)) return;
      requests.off('data', checkData);
      onRequest(emulator);
    });
  }

  function resetConnections() {
    for (const socket of sockets) socket.resetAndDestroy();
  }

  return {
    ports,
    startServers: () => Promise.all(['auth', 'firestore', 'functions'].map(startServer)),
    /** The fault `reset` closes all connections, and `stalled` drops all data. */
    injectNetworkFault(newFault) {
      fault = newFault;
      if (fault === 'reset') resetConnections();
    },
    /** Forwards the next request that contains `requestText`, and drops every response from then on. */
    dropResponseTo(requestText) {
      interceptRequest(requestText, () => (fault = 'responses-dropped'));
    },
    /** Resolves, once the next commit is being delayed, to a function that forwards it. */
    delayNextCommit: () =>
      new Promise((resolve) =>
        interceptRequest(COMMIT_REQUEST_TEXT, (emulator) => {
          emulator.cork();
          resolve(() => emulator.uncork());
        }),
      ),
    /** A connection that has lost data cannot resume, so this resets all of them. */
    restoreNetwork() {
      fault = null;
      resetConnections();
    },
    closeServers() {
      fault = null;
      requests.removeAllListeners();
      resetConnections();
      for (const server of servers.splice(0)) server.close();
    },
  };
}

/** Returns a proxy that runs during each test of the enclosing block. */
export function setUpNetworkProxy() {
  const proxy = createNetworkProxy();
  beforeEach(proxy.startServers);
  afterEach(proxy.closeServers);
  return proxy;
}

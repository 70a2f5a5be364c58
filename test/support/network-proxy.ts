import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { noop } from 'es-toolkit/function';

import { EMULATOR_HOST, EMULATOR_PORTS } from './client';

/** A TCP proxy on loopback in front of the emulators. */
export async function startNetworkProxy() {
  const sockets = new Set();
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
    const server = createServer((client) => {
      if (fault === 'reset') return client.resetAndDestroy();
      const emulator = connect(EMULATOR_PORTS[serviceName].port, EMULATOR_HOST);
      forwardData(client, emulator, ['stalled']);
      forwardData(emulator, client, ['stalled', 'replies-dropped']);
    });
    await once(server.listen(0, EMULATOR_HOST), 'listening');
    return server;
  }

  const servers = await Promise.all(['auth', 'firestore', 'functions'].map(startServer));
  const [auth, firestore, functions] = servers.map((server) => server.address());

  function resetConnections() {
    for (const socket of sockets) socket.resetAndDestroy();
  }

  return {
    ports: { auth, firestore, functions },

    /** `reset` refuses connections; `stalled` drops all data; `replies-dropped` only the server's. */
    cutNetwork(newFault) {
      fault = newFault;
      if (fault === 'reset') resetConnections();
    },

    /** Connections that lost data cannot resume, so they are reset. */
    restoreNetwork() {
      fault = null;
      resetConnections();
    },

    closeServers() {
      resetConnections();
      for (const server of servers) server.close();
    },
  };
}

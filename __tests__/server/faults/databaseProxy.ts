import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import pg from 'pg';

/** A loopback TCP proxy to the database at `url`. While paused it accepts connections but forwards nothing. */
export async function startDatabaseProxy(url) {
  const { host, port } = new pg.Client(url);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let heldWrites = null;

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => (heldWrites ? heldWrites.push([destination, chunk]) : destination.write(chunk)));
    source.on('error', () => destination.destroy()).on('close', () => destination.destroy());
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect(target);
    forwardData(client, upstream);
    forwardData(upstream, client);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const proxyUrl = new URL(url);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  proxyUrl.searchParams.delete('host');
  proxyUrl.searchParams.delete('port');

  return {
    url: proxyUrl.href,
    pauseTraffic: () => (heldWrites = []),
    resumeTraffic() {
      for (const [destination, chunk] of heldWrites) destination.write(chunk);
      heldWrites = null;
    },
    close() {
      for (const socket of sockets) socket.destroy();
      server.close();
    },
  };
}

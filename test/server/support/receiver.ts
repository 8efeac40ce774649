import { once } from 'node:events';
import { createServer } from 'node:https';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';
import { httpsTransport } from '../../../functions/src/webhook/transport';

/** A webhook receiver on loopback, with a transport that allows this one address. */
export async function startReceiver() {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'receiver' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const receiver = {
    requests: [],
    connections: 0,
    status: 200,
    transport: httpsTransport({ allowIPAddressList: ['127.0.0.1'], ca: cert }),
  };
  const server = createServer({ cert, key }, async (request, response) => {
    receiver.requests.push({ path: request.url, headers: request.headers, body: await text(request) });
    response.writeHead(receiver.status, { location: '/elsewhere' }).end();
  }).on('connection', () => (receiver.connections += 1));

  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  onTestFinished(() => void server.close());
  return Object.assign(receiver, {
    url: `https://127.0.0.1:${port}/secret-path`,
    goDown: () => once(server.close(), 'close'),
    comeBack: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  });
}

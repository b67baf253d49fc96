import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const refusal = (error: string, token: string) => ({
  status: 'error',
  message: `"${token}" was refused`,
  details: { error },
});

/** A loopback stand-in for Expo's push service, written from its documentation and the SDK's types. */
export async function startPushService() {
  const service = {
    url: '',
    down: false,
    received: [],
    requests: [],
    /** The error that a token's tickets or receipts carry. `late` withholds its receipts. */
    ticketErrors: new Map<string, string>(),
    receiptErrors: new Map<string, string>(),
    tokensOfAnotherProject: new Set<string>(),
    close: () => new Promise((resolve) => http.close(resolve).closeAllConnections()),
  };
  const tokenOfTicket = new Map<string, string>();

  function send(messages) {
    const projects = new Set(messages.map(({ to }) => service.tokensOfAnotherProject.has(to)));
    const code =
      (messages.length > 100 && 'PUSH_TOO_MANY_NOTIFICATIONS') ||
      (projects.size > 1 && 'PUSH_TOO_MANY_EXPERIENCE_IDS');
    if (code) return { errors: [{ code, message: code }] };
    const data = messages.map((message) => {
      const error = service.ticketErrors.get(message.to);
      if (error) return refusal(error, message.to);
      const id = randomUUID();
      tokenOfTicket.set(id, message.to);
      service.received.push(message);
      return { status: 'ok', id };
    });
    return { data };
  }

  function getReceipts({ ids }) {
    const receipts = ids.flatMap((id) => {
      const token = tokenOfTicket.get(id);
      const error = service.receiptErrors.get(token);
      return error === 'late' ? [] : [[id, error ? refusal(error, token) : { status: 'ok' }]];
    });
    return { data: Object.fromEntries(receipts) };
  }

  const routes = { '/--/api/v2/push/send': send, '/--/api/v2/push/getReceipts': getReceipts };
  const http = createServer(async (request, response) => {
    const { url, headers } = request;
    const body = await json(headers['content-encoding'] ? request.pipe(createGunzip()) : request);
    service.requests.push({ url, body, authorization: headers.authorization });
    if (service.down)
      return void response.writeHead(503).end(`Cannot send ${JSON.stringify(body)}`);
    const answer = routes[url](body);
    response.writeHead(answer.errors ? 400 : 200).end(JSON.stringify(answer));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  service.url = `http://127.0.0.1:${http.address().port}`;
  return service;
}

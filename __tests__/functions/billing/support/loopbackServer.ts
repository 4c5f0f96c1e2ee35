import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest(path)`, which returns `[httpStatus, body]`, during the test file. */
export function setUpLoopbackServer(handleRequest) {
  const server = createServer((request, response) => {
    const [httpStatus, body = {}] = handleRequest(request.url);
    response.writeHead(httpStatus, { 'content-type': 'application/json', connection: 'close' });
    response.end(JSON.stringify(body));
  });
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));
  return { getUrl: () => `http://127.0.0.1:${server.address().port}` };
}

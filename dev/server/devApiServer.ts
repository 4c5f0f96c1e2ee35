import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { DevApi } from '../devApiClient';
import { LOOPBACK_HOST, type Ports } from '../ports';

type Operations = Record<keyof DevApi, (request: unknown) => Promise<unknown>>;

export async function startDevApiServer(ports: Ports, operations: Operations): Promise<void> {
  const previewOrigins = [LOOPBACK_HOST, 'localhost'].map(
    host => `http://${host}:${ports.preview}`,
  );

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    // Browsers send Origin with every POST, so this refuses all pages except the preview.
    const { origin } = request.headers;
    if (origin !== undefined) {
      if (!previewOrigins.includes(origin)) {
        response.writeHead(403).end(`Origin is not the preview: ${origin}`);
        return;
      }
      response.setHeader('Access-Control-Allow-Origin', origin);
      response.setHeader('Access-Control-Allow-Headers', 'Content-Type');
    }
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
      return;
    }

    const operation = Object.entries(operations).find(([name]) => request.url === `/${name}`)?.[1];
    if (request.method !== 'POST' || !operation) {
      response.writeHead(404).end(`Unknown operation: ${request.method} ${request.url}`);
      return;
    }
    const result = await operation(await json(request));
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(result ?? null));
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(error => response.writeHead(500).end(String(error)));
  });
  await once(server.listen(ports.devApi, LOOPBACK_HOST), 'listening');
}

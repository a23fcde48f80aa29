import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';

export const PREVIEW_DIRECTORY = 'dist/preview';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

function serveFile(request: IncomingMessage, response: ServerResponse): void {
  const { pathname } = new URL(request.url ?? '/', 'http://localhost');
  const path = join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
  const contentType = CONTENT_TYPES[extname(path)] ?? 'application/octet-stream';
  readFile(path).then(
    content => response.writeHead(200, { 'Content-Type': contentType }).end(content),
    () => response.writeHead(404).end(),
  );
}

/** Exports the preview, unless SKIP_BUILD is set, and serves it on a free port. */
export default async function servePreview(): Promise<() => void> {
  if (!process.env.SKIP_BUILD) {
    execFileSync(process.execPath, ['scripts/exportPreview.mjs'], { stdio: 'inherit' });
  }
  const server = createServer(serveFile).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}

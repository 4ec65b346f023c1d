import { serveStatic } from '@hono/node-server/serve-static';
import contentDisposition from 'content-disposition';
import type { Context } from 'hono';
import { fileGone } from './replies';

/** Always an attachment of no particular type, so that a browser never runs what someone has uploaded. */
export async function sendFile(c: Context, path: string, name?: string): Promise<Response> {
  const response = await serveStatic({ path })(c, () => Promise.reject(fileGone()));
  if (!response) throw fileGone();
  response.headers.set('Content-Type', 'application/octet-stream');
  response.headers.set('Content-Disposition', contentDisposition(name));
  response.headers.set('Accept-Ranges', 'bytes');
  // A stored file's time is its expiry.
  response.headers.delete('Last-Modified');
  return response;
}

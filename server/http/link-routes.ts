import { type Context, Hono } from 'hono';
import * as v from 'valibot';
import { Key, LINK_LIFETIME_MS, type LinkReply, LinkRequest } from '#contract/http';
import { scheduleExpiry } from '../expiry';
import type { Services } from '../services';
import { goneLinkPage, linkPage } from './link-pages';
import { fileGone } from './replies';
import { jsonBody, smallBody } from './requests';
import { sendFile } from './send-file';

/** Separators, control characters, and the marks that can make "exe.pdf" of "fdp.exe". */
const UNSAFE_IN_NAME = /[/\\\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

export function linkRoutes(services: Services, publicUrl: () => string): Hono {
  const { files } = services;
  const linkAt = async (c: Context) => {
    const token = c.req.param('token');
    return v.is(Key, token) ? files.findLink(token) : undefined;
  };

  return new Hono()
    .post('/links', smallBody, async (c) => {
      const { fileKey, name } = await jsonBody(c, LinkRequest);
      const token =
        (await files.find(fileKey)) && (await files.share(fileKey, name.replace(UNSAFE_IN_NAME, '_')));
      const link = token && (await files.findLink(token));
      if (!link) throw fileGone();
      await scheduleExpiry(services, { fileKeys: [fileKey] }, LINK_LIFETIME_MS);
      return c.json({ url: `${publicUrl()}/s/${token}`, expiresAt: link.expiresAt } satisfies LinkReply, 201);
    })
    .get('/s/:token', async (c) => {
      const link = await linkAt(c);
      if (!link) return c.html(goneLinkPage(), 404);
      return c.html(linkPage({ ...link, size: link.file.size, downloadPath: `${c.req.path}/download` }));
    })
    .get('/s/:token/download', async (c) => {
      const link = await linkAt(c);
      return link ? sendFile(c, link.file.path, link.name) : c.html(goneLinkPage(), 404);
    });
}

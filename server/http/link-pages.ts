import { createHash } from 'node:crypto';
import { html, raw } from 'hono/html';
import prettyBytes from 'pretty-bytes';

const STYLE = `
:root { color-scheme: light dark; --ground: #f7f9f5; --ink: #15211a; --quiet: #526258; --accent: #0b6841; --on-accent: #fff }
@media (prefers-color-scheme: dark) { :root { --ground: #0e1512; --ink: #e8f0ea; --quiet: #9fb2a6; --accent: #72d6a1; --on-accent: #052414 } }
body { margin: 0; min-height: 100dvh; display: grid; place-items: center; background: var(--ground); color: var(--ink); font: 1rem/1.5 system-ui, sans-serif }
main { box-sizing: border-box; width: min(26rem, 100vw); padding: 1.25rem }
svg { width: 2.5rem; fill: none; stroke: var(--accent); stroke-width: 1.5; stroke-linejoin: round; stroke-linecap: round }
h1 { margin: .75rem 0 .25rem; font-size: 1.375rem; line-height: 1.25; overflow-wrap: anywhere }
p { margin: .25rem 0; color: var(--quiet) }
a { display: block; margin: 1.5rem 0 1rem; padding: .8rem; border-radius: 10px; background: var(--accent); color: var(--on-accent); font-weight: 600; text-align: center; text-decoration: none }
a:active { opacity: .8 }
`;

/** For the pages' Content-Security-Policy, which allows this style and nothing else. */
export const LINK_STYLE_SOURCE = `'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`;

const EXPIRY_FORMAT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeStyle: 'short',
  timeZone: 'UTC',
});

type Markup = ReturnType<typeof html>;

const page = (title: string, body: Markup): Markup => html`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title}</title>
<style>${raw(STYLE)}</style>
<main>
  <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M5 2h9l5 5v15H5zM14 2v5h5M9 13h6M9 17h6"/></svg>
  <h1 dir="auto">${title}</h1>
  ${body}
</main>
</html>`;

export function linkPage(link: {
  name: string;
  size: number;
  expiresAt: number;
  downloadPath: string;
}): Markup {
  return page(
    link.name,
    html`<p>${prettyBytes(link.size)}</p>
  <a href="${link.downloadPath}">Download</a>
  <p>This link expires on ${EXPIRY_FORMAT.format(link.expiresAt)} UTC.</p>`,
  );
}

export function goneLinkPage(): Markup {
  return page(
    'This link has ended',
    html`<p>Links last for 7 days, and the sender can end one sooner. Ask them to send the file again.</p>`,
  );
}

import { Command, Option } from 'commander';
import { addJobOptions, setting, stopOnSignal } from '../service-options';

export const serveCommand = addJobOptions(
  new Command('serve')
    .description('Serve the app, conversions and shared links')
    .addOption(setting('--port <n>', 'port to listen on; 0 takes any free one', '8787'))
    .addOption(setting('--host <address>', 'address to listen on', '127.0.0.1'))
    .addOption(setting('--data <folder>', 'where uploads, results and the queue are kept', 'pdfrc-data'))
    .addOption(setting('--redis <url>', 'keep the queue in Redis, so that workers can share it'))
    .addOption(setting('--public-url <url>', 'the address that people reach this server at'))
    .addOption(setting('--cert <file>', 'TLS certificate chain, as PEM'))
    .addOption(setting('--key <file>', "the certificate's private key, as PEM"))
    .addOption(new Option('--behind-proxy', 'a proxy in front provides TLS and sets X-Forwarded-For'))
    .addOption(setting('--max-file-size <size>', 'refuse larger uploads'))
    .addOption(setting('--max-storage <size>', 'refuse uploads that would take the store past this'))
    .addOption(setting('--min-free-disk <size>', 'refuse uploads that would leave less', '200MB'))
    .addOption(
      setting('--requests-per-minute <n>', 'for each install; ten times this for an address', '6000'),
    )
    .addOption(setting('--starts-per-hour <n>', 'new uploads, jobs and links, counted likewise', '600')),
)
  .addHelpText(
    'after',
    `
Examples:
  pdfrc serve
  pdfrc serve --host 0.0.0.0 --port 443 --cert chain.pem --key key.pem --public-url https://pdf.example.org
  pdfrc serve --behind-proxy --public-url https://pdf.example.org --redis redis://localhost --max-storage 50GB`,
  )
  .action(async (options: unknown) => {
    const { parseSettings, ServerSettings } = await import('#server/settings');
    const settings = parseSettings(ServerSettings, options);
    const { startServer } = await import('#server/start');
    const server = await startServer(settings);
    const stopped = stopOnSignal(server);
    console.log(`PDF Reader Converter is at ${server.url}`);
    if (settings.publicUrl) console.log(`Its public address is ${settings.publicUrl}`);
    const { hasWebApp } = await import('#server/http/web-app');
    if (!hasWebApp) console.log('Only the API is served; `npm run build:all` builds the app.');
    await stopped;
  });

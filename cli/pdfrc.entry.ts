import { Command } from 'commander';
import { version } from '../package.json';
import { compressCommand } from './commands/compress';
import { convertCommand } from './commands/convert';
import { mergeCommand } from './commands/merge';
import { scanCommand } from './commands/scan';
import { serveCommand } from './commands/serve';
import { workerCommand } from './commands/worker';
import { describeFailure } from './describe-failure';

const program = new Command('pdfrc')
  .description('Convert, compress, merge and scan PDFs, or serve the app.')
  .version(version);
program.addCommand(convertCommand);
program.addCommand(mergeCommand);
program.addCommand(compressCommand);
program.addCommand(scanCommand);
program.addCommand(serveCommand);
program.addCommand(workerCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`pdfrc: ${describeFailure(error)}`);
  process.exitCode = 1;
}

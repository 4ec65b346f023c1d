import { Command } from 'commander';
import { describeFailure } from './describe-failure';

const program = new Command('pdfrc').description('Convert, compress, merge and scan PDFs, or serve the app.');

try {
  await program.parseAsync();
} catch (error) {
  console.error(`pdfrc: ${describeFailure(error)}`);
  process.exitCode = 1;
}

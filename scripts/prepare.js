// npm runs this after an install in a checkout, and before it makes a package from a checkout or a
// git address. Only a package needs the browser app, which takes a minute or two to build.
import { execSync } from 'node:child_process';

const { npm_command: command, INIT_CWD: calledFrom } = process.env;
const isPackaging = command === 'pack' || command === 'publish' || calledFrom !== process.cwd();

execSync(`npm run -s ${isPackaging ? 'build:all' : 'build'}`, { stdio: ['ignore', 2, 2] });

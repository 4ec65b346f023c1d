// npm runs this after an install in a checkout, and before it makes a package from a checkout or a
// git address. Only a package needs the browser app, which takes a minute or two to build.
import { execSync } from 'node:child_process';

const { env } = process;
const isGlobal = env.npm_config_global === 'true';
const isTemporaryClone = Boolean(env._PACOTE_NO_PREPARE_);

if (isGlobal && isTemporaryClone && env.npm_config_install_links !== 'true') {
  // npm would report success, and leave a link to the clone that it then deletes.
  console.error('To install from git globally, run: npm install --global --install-links GIT_ADDRESS');
  process.exit(1);
}

const isPackaging =
  isGlobal || ['pack', 'publish'].includes(env.npm_command) || env.INIT_CWD !== process.cwd();
execSync(`npm run -s ${isPackaging ? 'build:all' : 'build'}`, { stdio: ['ignore', 2, 2] });

// npm runs this after an install in a checkout, and before it makes a package from a checkout or a
// git address. Only a package needs the browser app, which takes a minute or two to build.
import { execSync } from 'node:child_process';

const { env } = process;
const isGlobal = env.npm_config_global === 'true';
const isTemporaryClone = Boolean(env._PACOTE_NO_PREPARE_);

if (isGlobal && isTemporaryClone) {
  // npm installs the clone globally as well, over the real install: that ends in a dead link or a race.
  console.error(
    'npm cannot install this globally from git. Run: npm install --global "./$(npm pack -s GIT_ADDRESS)"',
  );
  process.exit(1);
}

const isPackaging =
  isGlobal || ['pack', 'publish'].includes(env.npm_command) || env.INIT_CWD !== process.cwd();
execSync(`npm run -s ${isPackaging ? 'build:all' : 'build'}`, { stdio: ['ignore', 2, 2] });

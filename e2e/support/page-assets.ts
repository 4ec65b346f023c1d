import { ASSET_PACKS } from '../../scripts/page-assets';

/** Where each font, decoder or other file that the bundled pages may ask for lies on disk. */
export const ASSET_PATHS: Record<string, string> = Object.assign({}, ...Object.values(ASSET_PACKS));

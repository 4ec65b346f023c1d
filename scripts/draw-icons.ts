import { join } from 'node:path';
import sharp from 'sharp';

const GREEN = '#0B6841';

/** A ruled leaf with a turned corner, closed by a ledger's double rule. The rules are holes. */
const LEAF = `<path fill="#fff" fill-rule="evenodd" d="M34 20h23v13a5 5 0 0 0 5 5h12v38a4 4 0 0 1-4 4H30a4 4 0 0 1-4-4V24a4 4 0 0 1 4-4z
M34 46v3.5h32V46zM34 55v3.5h22V55zM34 66v2h32v-2zM34 70v2h32v-2z"/><path fill="#fff" opacity=".7" d="M60 20.5 73.5 35H63a3 3 0 0 1-3-3z"/>`;

const ICONS = {
  icon: { pixels: 1024, svg: `<rect width="100" height="100" fill="${GREEN}"/>${LEAF}` },
  // Android crops an adaptive icon to its middle two thirds.
  'adaptive-icon': { pixels: 1024, svg: `<g transform="translate(17 17) scale(.66)">${LEAF}</g>` },
  'web-icon': { pixels: 512, svg: `<rect width="100" height="100" rx="22" fill="${GREEN}"/>${LEAF}` },
};

export async function drawIcons(folder: string): Promise<void> {
  for (const [name, { pixels, svg }] of Object.entries(ICONS)) {
    const image = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${svg}</svg>`;
    await sharp(Buffer.from(image))
      .png()
      .toFile(join(folder, `${name}.png`));
  }
}

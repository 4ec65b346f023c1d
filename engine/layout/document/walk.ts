import type { Block, TextBlock } from '../blocks';

/** Every paragraph of some blocks in reading order, those in table cells included. */
export function paragraphsIn(blocks: readonly Block[]): TextBlock[] {
  return blocks.flatMap((block) =>
    block.kind === 'paragraph'
      ? [block]
      : block.rows.flatMap((row) => row.cells.flatMap((cell) => paragraphsIn(cell.blocks))),
  );
}

import { holdsCentreOf } from '../../geometry';
import type { PageContent } from '../../pdf/page-content';
import { clusters, isShading, type Rule, type Rules, ruleAlong, rulesOf, SNAP } from './rules';
import type { Table, TableCell } from './table';

/** The page's tables from top to bottom. No word is in two of them. */
export function findTables(page: PageContent): Table[] {
  return lattices(rulesOf(page.shapes))
    .map((lattice) => ruledTable(lattice, page))
    .filter((table) => table.cells.filter((cell) => cell.words.length).length >= 3)
    .filter(
      (table, _, all) =>
        !all.some((outer) => outer !== table && outer.left < table.left && holdsCentreOf(outer, table)),
    )
    .sort((a, b) => a.top - b.top);
}

function lattices({ across, down }: Rules): Rules[] {
  const groups = new Map<Rule, Rule[]>([...across, ...down].map((rule) => [rule, [rule]]));
  const reaches = (rule: Rule, at: number) => at >= rule.from - SNAP && at <= rule.to + SNAP;
  for (const post of down) {
    for (const rail of across) {
      const [kept, moved] = [groups.get(post)!, groups.get(rail)!];
      if (kept === moved || !reaches(post, rail.at) || !reaches(rail, post.at)) continue;
      for (const rule of moved) groups.set(rule, kept);
      kept.push(...moved);
    }
  }
  const rails = new Set(across);
  return [...new Set(groups.values())]
    .map((rules) => ({ across: rules.filter((r) => rails.has(r)), down: rules.filter((r) => !rails.has(r)) }))
    .filter((lattice) => edgesOf(lattice.across).length > 1 && edgesOf(lattice.down).length > 2);
}

const edgesOf = (rules: Rule[]) => clusters(rules, (rule) => rule.at, SNAP).map((run) => run[0]!.at);

function ruledTable({ across, down }: Rules, page: PageContent): Table {
  const [xs, ys] = [edgesOf(down), edgesOf(across)];
  const box = { left: xs[0]!, top: ys[0]!, right: xs.at(-1)!, bottom: ys.at(-1)! };
  const shapes = page.shapes.filter((shape) => shape.kind !== 'path' && holdsCentreOf(box, shape));
  const taken = new Set<number>();
  const cells: TableCell[] = [];
  for (let row = 0; row < ys.length - 1; row++) {
    for (let column = 0; column < xs.length - 1; column++) {
      if (taken.has(row * xs.length + column)) continue;
      let [x, y] = [column + 1, row + 1];
      const [left, top] = [xs[column]!, ys[row]!];
      while (x < xs.length - 1 && !taken.has(row * xs.length + x) && !ruleAlong(down, xs[x]!, top, ys[y]!))
        x++;
      const right = xs[x]!;
      while (y < ys.length - 1 && !ruleAlong(across, ys[y]!, left, right)) y++;
      const bottom = ys[y]!;
      for (let r = row; r < y; r++) for (let c = column; c < x; c++) taken.add(r * xs.length + c);
      const cell = { left, top, right, bottom, row, column, rowSpan: y - row, columnSpan: x - column };
      cells.push({
        ...cell,
        words: page.words.filter((word) => holdsCentreOf(cell, word)),
        fill: shapes.filter((shape) => isShading(shape) && holdsCentreOf(shape, cell)).at(-1)?.fill ?? null,
        borders: {
          left: ruleAlong(down, left, top, bottom)?.border ?? null,
          right: ruleAlong(down, right, top, bottom)?.border ?? null,
          top: ruleAlong(across, top, left, right)?.border ?? null,
          bottom: ruleAlong(across, bottom, left, right)?.border ?? null,
        },
      });
    }
  }
  return { ...box, columnEdges: xs, rowEdges: ys, cells, headerRows: 1, shapes };
}

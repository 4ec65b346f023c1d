import type { Box } from '../../geometry';
import { type Rule, type Rules, rulesBetween, SNAP } from './rules';

/** Rails and posts that touch each other. */
export interface Lattice extends Rules, Box {}

/** More rules than any table has: the page is a map or a drawing. */
const MAX_RULES = 6000;

export function latticesOf({ rails, posts }: Rules): Lattice[] {
  if (rails.length + posts.length > MAX_RULES) return [];
  const parents = new Map<Rule, Rule>();
  const rootOf = (rule: Rule): Rule => {
    let root = rule;
    while (parents.has(root)) root = parents.get(root)!;
    if (root !== rule) parents.set(rule, root);
    return root;
  };
  for (const post of posts) {
    for (const rail of rulesBetween(rails, post.from - SNAP, post.to + SNAP)) {
      if (post.at < rail.from - SNAP || post.at > rail.to + SNAP) continue;
      const [kept, joined] = [rootOf(rail), rootOf(post)];
      if (kept !== joined) parents.set(joined, kept);
    }
  }

  const groups = new Map<Rule, Rules>();
  for (const rail of rails) {
    if (!groups.has(rootOf(rail))) groups.set(rootOf(rail), { rails: [], posts: [] });
    groups.get(rootOf(rail))!.rails.push(rail);
  }
  for (const post of posts) groups.get(rootOf(post))?.posts.push(post);
  return [...groups.values()]
    .filter((group) => group.rails.length > 1 && group.posts.length > 0)
    .map(latticeOf);
}

function latticeOf({ rails, posts }: Rules): Lattice {
  return {
    rails,
    posts,
    left: Math.min(posts[0]!.at, ...rails.map((rail) => rail.from)),
    right: Math.max(posts.at(-1)!.at, ...rails.map((rail) => rail.to)),
    top: Math.min(rails[0]!.at, ...posts.map((post) => post.from)),
    bottom: Math.max(rails.at(-1)!.at, ...posts.map((post) => post.to)),
  };
}

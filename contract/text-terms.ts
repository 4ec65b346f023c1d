const WORD = /[\p{L}\p{N}\p{M}]+/gu;
/** Scripts written without spaces are indexed by pairs of characters. */
const UNSPACED_RUN = /([\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+)/;
const MAX_TERM_LENGTH = 24;

function pairsOf(run: string): string[] {
  return [...run].map((_, index) => run.slice(index, index + 2));
}

/** The terms of folded text. A query is found when each of its terms begins a term of the text. */
export function termsOf(foldedText: string): string[] {
  return (foldedText.match(WORD) ?? []).flatMap((word) => {
    if (!UNSPACED_RUN.test(word)) return [...word].slice(0, MAX_TERM_LENGTH).join('');
    return word
      .split(UNSPACED_RUN)
      .flatMap((part, index) => (index % 2 === 1 ? pairsOf(part) : termsOf(part)));
  });
}

/** One or two letters begin too many words to be worth looking for as a beginning. */
export const isPrefixTerm = (term: string): boolean => term.length >= 3 || UNSPACED_RUN.test(term);

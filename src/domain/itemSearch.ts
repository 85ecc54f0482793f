interface SearchableItem {
  label: string;
  synonyms: readonly string[];
}

interface ItemWords {
  label: string[];
  labelAndSynonyms: string[];
}

const IGNORED_CHARACTERS = /[\p{Mark}'’]/gu;
const WORD_SEPARATORS = /[\s\p{Punctuation}]+/u;
/** These scripts put no space between words, so a word can start anywhere. */
const UNSPACED_SCRIPTS =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]/u;

/** Saves normalizing every item again on each keystroke. */
const wordsCache = new WeakMap<SearchableItem, ItemWords>();

/** Uses upper case, which also equates "ß" with "ss" and "ς" with "σ". */
function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .toUpperCase()
    .split(WORD_SEPARATORS)
    .filter(word => word !== '');
}

function getItemWords(item: SearchableItem): ItemWords {
  let words = wordsCache.get(item);
  if (words === undefined) {
    const label = splitWords(item.label);
    words = {
      label,
      labelAndSynonyms: [...label, ...splitWords(item.synonyms.join(' '))],
    };
    wordsCache.set(item, words);
  }
  return words;
}

function matchesEveryTerm(words: string[], terms: string[]): boolean {
  return terms.every(term =>
    UNSPACED_SCRIPTS.test(term)
      ? words.some(word => word.includes(term))
      : words.some(word => word.startsWith(term)),
  );
}

/**
 * The items in which every word of `query` starts a word of the label or of a
 * synonym, ignoring case and accents. Exact labels come first, then other label
 * matches, then synonym matches, each in input order. A blank query matches all.
 */
export function searchItems<T extends SearchableItem>(
  items: readonly T[],
  query: string,
): T[] {
  const terms = splitWords(query);
  if (terms.length === 0) {
    return [...items];
  }
  const phrase = terms.join(' ');
  const exactMatches: T[] = [];
  const labelMatches: T[] = [];
  const synonymMatches: T[] = [];
  for (const item of items) {
    const words = getItemWords(item);
    if (words.label.join(' ') === phrase) {
      exactMatches.push(item);
    } else if (matchesEveryTerm(words.label, terms)) {
      labelMatches.push(item);
    } else if (matchesEveryTerm(words.labelAndSynonyms, terms)) {
      synonymMatches.push(item);
    }
  }
  return [...exactMatches, ...labelMatches, ...synonymMatches];
}

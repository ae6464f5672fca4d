import type { Bindings, Database } from '../../db/database.ts';

/** These bound the cost of compiling the patterns. Words match as prefixes, so truncation loses no result. */
const MAX_WORD_COUNT = 6;
const MAX_WORD_LENGTH = 14;

/** The two prefix lengths whose deletions `build_search_keys` indexes. A shorter word tolerates no typo. */
const MIN_TYPO_WORD_LENGTH = 4;
const MAX_KEY_PREFIX_LENGTH = 5;

/** SQL conditions on the `search_name` column in scope, and the values of their parameters. */
export interface NameMatcher {
  /** Includes `searchText`, the normalized query. */
  bindings: Bindings;
  /** Each word of the query starts a word of the name. */
  exactCondition: string;
  /** Like `exactCondition`, with up to one typo per word. */
  typoCondition: string;
  /** Supersets of those two conditions, which the search indexes answer. */
  exactIndexCondition: string;
  typoIndexCondition: string;
}

function escapePattern(characters: string[]): string {
  return characters.join('').replaceAll(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function buildTypoPattern(word: string[]): string {
  if (word.length < MIN_TYPO_WORD_LENGTH) return escapePattern(word);
  const alternatives = word.flatMap((_, index) => {
    const prefix = escapePattern(word.slice(0, index));
    const wrongOrExtra = `${prefix}.?${escapePattern(word.slice(index + 1))}`;
    const omitted = `${prefix}.${escapePattern(word.slice(index))}`;
    const transposed = prefix + escapePattern([...word.slice(index, index + 2).reverse(), ...word.slice(index + 2)]);
    return [wrongOrExtra, omitted, transposed];
  });
  return alternatives.join('|');
}

function listSearchKeys(word: string[]): string[] {
  if (word.length < MIN_TYPO_WORD_LENGTH) return [word.join('')];
  const prefix = word.slice(0, MAX_KEY_PREFIX_LENGTH);
  return prefix.map((_, index) => prefix.toSpliced(index, 1).join(''));
}

/** The database normalizes `query`, as it does the names. Returns undefined if `query` has only punctuation. */
export async function createNameMatcher(database: Database, query: string): Promise<NameMatcher | undefined> {
  const [row] = await database.selectPreparedRows<{ text: string }>('SELECT normalize_search_text($query) AS text', {
    query,
  });
  if (!row?.text) return undefined;

  const words = row.text.split(' ', MAX_WORD_COUNT).map((word) => Array.from(word).slice(0, MAX_WORD_LENGTH));
  const bindings: Bindings = { searchText: row.text };
  for (const [index, word] of words.entries()) {
    bindings[`prefix${index}`] = ` ${word.join('')}`;
    bindings[`pattern${index}`] = ` (?:${buildTypoPattern(word)})`;
    bindings[`keys${index}`] = listSearchKeys(word);
  }

  const joinConditions = (build: (index: number) => string) => words.map((_, index) => build(index)).join(' AND ');
  return {
    bindings,
    exactCondition: joinConditions((index) => `strpos(' ' || search_name, $prefix${index}) > 0`),
    typoCondition: joinConditions((index) => `' ' || search_name ~ $pattern${index}`),
    exactIndexCondition: joinConditions((index) => `build_search_keys(search_name) @> $keys${index}`),
    typoIndexCondition: joinConditions((index) => `build_search_keys(search_name) && $keys${index}`),
  };
}

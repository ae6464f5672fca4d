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

/** One typo leaves one of these intact. They omit the character between them, which a transposition could move. */
function splitWord(word: string[]): [head: string, tail: string] {
  const middleIndex = Math.floor((word.length - 1) / 2);
  return [` ${word.slice(0, middleIndex).join('')}`, word.slice(middleIndex + 1).join('')];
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
    [bindings[`head${index}`], bindings[`tail${index}`]] = splitWord(word);
    const keys = listSearchKeys(word);
    bindings[`keys${index}`] = keys;
    // The first and last deletion determine the prefix, and each further key would be another list to read.
    bindings[`exactKeys${index}`] = [keys.at(0), keys.at(-1)];
  }

  const joinConditions = (build: (index: number) => string) => words.map((_, index) => build(index)).join(' AND ');
  const exactCondition = joinConditions((index) => `strpos(' ' || search_name, $prefix${index}) > 0`);
  const partCondition = joinConditions(
    (index) => `(strpos(' ' || search_name, $head${index}) > 0 OR strpos(search_name, $tail${index}) > 0)`,
  );
  const patternCondition = joinConditions((index) => `' ' || search_name ~ $pattern${index}`);
  return {
    bindings,
    exactCondition,
    // CASE fixes the order: a pattern costs ten times as much as a substring search.
    typoCondition: `CASE WHEN ${exactCondition} THEN true WHEN ${partCondition} THEN ${patternCondition} ELSE false END`,
    exactIndexCondition: joinConditions((index) => `build_search_keys(search_name) @> $exactKeys${index}`),
    typoIndexCondition: joinConditions((index) => `build_search_keys(search_name) && $keys${index}`),
  };
}

import createBidi from 'bidi-js';

const bidi = createBidi();

const RIGHT_TO_LEFT_SCRIPT = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
const WORD_OR_SYMBOL = /[\p{L}\p{M}\p{Join_Control}]+|./gu;

/**
 * Returns the pieces of one line from left to right, by the Unicode bidirectional algorithm.
 * A word keeps its logical order, because the font engine shapes and reverses it.
 */
export function splitVisualOrder(line: string): string[] {
  if (!RIGHT_TO_LEFT_SCRIPT.test(line)) return [line];

  const embedding = bidi.getEmbeddingLevels(line);
  const mirroredByIndex = bidi.getMirroredCharactersMap(line, embedding.levels);
  const piecesByIndex = new Map(
    Array.from(line.matchAll(WORD_OR_SYMBOL), (match) => [match.index, match[0]]),
  );
  return bidi
    .getReorderedIndices(line, embedding)
    .flatMap((index) => mirroredByIndex.get(index) ?? piecesByIndex.get(index) ?? []);
}

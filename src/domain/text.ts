const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateText(text: string, maxLength: number): string {
  // A code point has at most two UTF-16 code units, so the remainder needs no decoding.
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('');
}

/** Reports whether `text` has only whitespace and invisible format characters, such as joiners. */
export function isBlank(text: string): boolean {
  return !/[^\s\p{Cf}]/u.test(text);
}

const SENTENCE_ENDS = ['।', '. ', '?', '!', '\n'];

function findChunkLength(searchWindow: string): number {
  const sentenceEndIndex = Math.max(...SENTENCE_ENDS.map((end) => searchWindow.lastIndexOf(end)));
  const boundaryIndex = sentenceEndIndex >= 0 ? sentenceEndIndex : searchWindow.lastIndexOf(' ');
  return boundaryIndex >= 0 ? boundaryIndex + 1 : searchWindow.length;
}

/**
 * Splits `text` into chunks of at most `maxLength` UTF-16 code units, after a sentence where
 * possible and otherwise after a word.
 */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return [text];
  const chunkLength = findChunkLength(text.slice(0, maxLength));
  return [text.slice(0, chunkLength), ...splitIntoChunks(text.slice(chunkLength), maxLength)];
}

/** Only the last chunk can be shorter than `chunkLength`. */
export function splitIntoChunks<Element>(
  elements: readonly Element[],
  chunkLength: number,
): Element[][] {
  return Array.from(
    { length: Math.ceil(elements.length / chunkLength) },
    (_chunk, index) =>
      elements.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

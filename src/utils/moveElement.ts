/** Returns a copy of `elements` with the one at `sourceIndex` at `targetIndex`. */
export function moveElement<Element>(
  elements: readonly Element[],
  sourceIndex: number,
  targetIndex: number,
): Element[] {
  const result = [...elements];
  result.splice(targetIndex, 0, ...result.splice(sourceIndex, 1));
  return result;
}

/** Counts code points, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

type TextProblem = 'blank' | 'tooLong';

/** Checks a required name, which is stored trimmed. */
export function findNameProblem(
  name: string,
  maxLength: number,
): TextProblem | null {
  const length = countCharacters(name.trim());
  if (length === 0) {
    return 'blank';
  }
  return length > maxLength ? 'tooLong' : null;
}

/**
 * Returns `name`, or with the first free suffix " (2)", " (3)" and so on,
 * shortened to `maxLength` characters.
 */
export function getUniqueName(
  name: string,
  usedNames: ReadonlySet<string>,
  maxLength: number,
): string {
  let candidate = name;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    const stem = Array.from(name).slice(0, maxLength - suffix.length);
    candidate = stem.join('').trimEnd() + suffix;
  }
  return candidate;
}

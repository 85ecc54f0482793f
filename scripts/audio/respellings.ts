/**
 * Whole texts in which Festival misreads a word because of its context. A word
 * that is always mispronounced belongs in pronunciations.scm.
 */
const RESPELLINGS: Record<string, string> = {
  'Breathe in': 'Breathe inn',
  'Hair bow': 'Hair beau',
  'IV drip': 'Eye vee drip',
};

export function respellText(text: string): string {
  return RESPELLINGS[text] ?? text;
}

/**
 * `flex: share` for a view that enters a row while mounted, as on rotation.
 * Yoga keeps the flex basis that it computed before, but reads a width anew.
 */
export function getRowShare(share: number): { flexGrow: number; width: 0 } {
  return { flexGrow: share, width: 0 };
}

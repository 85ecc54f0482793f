/** `value` within the range, rounded down. `minimum` wins over a lower `maximum`. */
export function clampToInteger(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.floor(Math.max(minimum, Math.min(value, maximum)));
}

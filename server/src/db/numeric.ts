/** NUMERIC and BIGINT columns arrive as strings. */
export function toNullableNumber(column: string | null): number | null {
  return column === null ? null : Number(column);
}

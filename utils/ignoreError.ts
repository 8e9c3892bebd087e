/** A rejection handler for best-effort work, whose failure the user can do nothing about. */
export function ignoreError(): undefined {
  return undefined;
}

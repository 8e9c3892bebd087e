/** Android also delivers the identity page's redirect as a deep link. The sign-in flow handles it, not the router. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return /sign-in\/?\?.*\bcode=/.test(path) ? null : path;
}

/** On Android the return from a social sign-in also arrives as a link, which must not navigate. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith("plumward://sign-in?") ? null : path;
}

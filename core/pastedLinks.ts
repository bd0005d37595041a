/** A link's path without the full stop, bracket or quote that came along from the sentence around it. */
export function withoutSentenceEnd(path: string): string {
  const lastPart = path.lastIndexOf("/") + 1;
  return path.slice(0, lastPart) + path.slice(lastPart).split(/[^a-z\d-]/i, 1)[0];
}

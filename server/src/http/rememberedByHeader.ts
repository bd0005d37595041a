import type { Request } from "express";
import { LRUCache } from "lru-cache";

/** For a choice that one header decides. Callers send the same few values, which are slow to parse. */
export function rememberedByHeader<Choice extends string>(
  header: "accept-encoding" | "accept-language",
  choose: (request: Request) => Choice,
): (request: Request) => Choice {
  const choices = new LRUCache<string, Choice>({ max: 200 });
  return (request) => {
    const value = request.headers[header] ?? "";
    let choice = choices.get(value);
    if (!choice) choices.set(value, (choice = choose(request)));
    return choice;
  };
}

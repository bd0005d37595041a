import { LRUCache } from "lru-cache";
import type { Database } from "./database";
import type { Topic } from "./engine/ChangeCounts";

type Source = Pick<Database, "changes">;

/** `key` must hold all that `read` asks by. Callers share an answer, so none may change it. */
type ReadMemory<Answer> = (
  source: Source,
  key: string,
  read: () => Promise<Answer>,
) => Promise<Answer>;

/**
 * For a read whose answer changes only with its topic. It always gives what the database holds now,
 * but one that counts its changes is asked again only after one. A missing answer is never kept.
 */
export function readMemory<Answer>(topic: Topic, max: number): ReadMemory<Answer> {
  const memories = new WeakMap<Source, LRUCache<string, { answer: Answer; count: number }>>();
  return async (source, key, read) => {
    if (!source.changes) return read();
    let memory = memories.get(source);
    if (!memory) memories.set(source, (memory = new LRUCache({ max })));
    // Counted before reading, so that a change during the read outdates it.
    const count = source.changes.of(topic);
    const known = memory.get(key);
    if (known?.count === count) return known.answer;
    const answer = await read();
    if (answer !== undefined) memory.set(key, { answer, count });
    return answer;
  };
}

/** Each distinct name once, as UTF-8. Name 0 stands for none. */
export interface Names {
  firstByte: Int32Array;
  bytes: Uint8Array;
}

export const NO_NAME = 0;
const NAMES_REMEMBERED = 50_000;

const utf8 = new TextDecoder();

export function nameOf({ firstByte, bytes }: Names, id: number): string | undefined {
  return id === NO_NAME ? undefined : utf8.decode(bytes.subarray(firstByte[id], firstByte[id + 1]));
}

const decoded = new WeakMap<Names, Map<number, string | undefined>>();

/** For names that are asked for again and again, as the streets of directions are. */
export function rememberedNameOf(names: Names, id: number): string | undefined {
  let known = decoded.get(names);
  if (!known || known.size > NAMES_REMEMBERED) decoded.set(names, (known = new Map()));
  let name = known.get(id);
  if (name === undefined && id !== NO_NAME) known.set(id, (name = nameOf(names, id)));
  return name;
}

export class NameCollector {
  private readonly ids = new Map<string, number>([["", NO_NAME]]);

  idOf(name = ""): number {
    const tidy = name.trim();
    const id = this.ids.get(tidy) ?? this.ids.size;
    this.ids.set(tidy, id);
    return id;
  }

  toNames(): Names {
    const encoded = Array.from(this.ids.keys(), (name) => Buffer.from(name));
    const firstByte = new Int32Array(encoded.length + 1);
    encoded.forEach((name, id) => (firstByte[id + 1] = firstByte[id] + name.length));
    return { firstByte, bytes: new Uint8Array(Buffer.concat(encoded)) };
  }
}

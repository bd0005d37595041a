/** Each distinct name once, as UTF-8. Name 0 stands for none. */
export interface Names {
  firstByte: Int32Array;
  bytes: Uint8Array;
}

export const NO_NAME = 0;

const utf8 = new TextDecoder();

export function nameOf({ firstByte, bytes }: Names, id: number): string | undefined {
  return id === NO_NAME ? undefined : utf8.decode(bytes.subarray(firstByte[id], firstByte[id + 1]));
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

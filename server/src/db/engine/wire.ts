// The little of PostgreSQL's protocol that sharing one session takes. A message is a letter for
// its kind, its length and its body.

export const PARSE = "P";
export const BIND = "B";
export const ERROR = "E";
export const NOTIFICATION = "A";
const QUERY = "Q";
const SYNC = "S";
const HEAD_BYTES = 5;

export interface Message {
  kind: string;
  body: Buffer;
}

export const SYNC_MESSAGE: Message = { kind: SYNC, body: Buffer.alloc(0) };

export function encode(messages: Message[]): Buffer {
  return Buffer.concat(
    messages.flatMap(({ kind, body }) => {
      const head = Buffer.allocUnsafe(HEAD_BYTES);
      head[0] = kind.charCodeAt(0);
      head.writeInt32BE(body.length + 4, 1);
      return [head, body];
    }),
  );
}

export const PARSED = encode([{ kind: "1", body: Buffer.alloc(0) }]);

/** Admits a caller without a password, and says that the session is ready. */
export const WELCOME = encode([
  { kind: "R", body: Buffer.alloc(4) },
  { kind: "Z", body: Buffer.from("I") },
]);

export function queryMessage(text: string): Message {
  return { kind: QUERY, body: Buffer.from(`${text}\0`) };
}

export function closeMessage(statementName: string): Message {
  return { kind: "C", body: Buffer.from(`S${statementName}\0`) };
}

/** Every reply ends with the session's state, which is I for idle. */
export function leavesTransactionOpen(reply: Buffer): boolean {
  return reply.at(-1) !== "I".charCodeAt(0);
}

export function holds(reply: Buffer, kind: string): boolean {
  for (let at = 0; at < reply.length; at += 1 + reply.readUInt32BE(at + 1)) {
    if (reply[at] === kind.charCodeAt(0)) return true;
  }
  return false;
}

/** A caller sends messages up to one of these, and gets one reply to them all. */
export function endsRequest({ kind }: Message): boolean {
  return kind === SYNC || kind === QUERY;
}

/** In a Bind, the portal's name comes first. */
function statementNameSpan({ kind, body }: Message): [start: number, end: number] {
  const start = kind === BIND ? body.indexOf(0) + 1 : 0;
  return [start, body.indexOf(0, start)];
}

export function statementNameOf(message: Message): string {
  return message.body.toString("latin1", ...statementNameSpan(message));
}

/** A Parse's text and parameter types, byte for byte. */
export function definitionOf(parse: Message): string {
  return parse.body.toString("latin1", statementNameSpan(parse)[1]);
}

export function withStatementName(message: Message, name: string): Message {
  const { kind, body } = message;
  const [start, end] = statementNameSpan(message);
  return {
    kind,
    body: Buffer.concat([body.subarray(0, start), Buffer.from(name), body.subarray(end)]),
  };
}

/** Finds the messages in bytes that arrive in pieces of any size. */
export class MessageReader {
  private pieces: Uint8Array[] = [];
  private missingBytes = HEAD_BYTES;

  read(piece: Uint8Array): Message[] {
    this.pieces.push(piece);
    this.missingBytes -= piece.length;
    if (this.missingBytes > 0) return [];
    const messages: Message[] = [];
    let rest = Buffer.concat(this.pieces);
    for (;;) {
      const size = rest.length < HEAD_BYTES ? HEAD_BYTES : 1 + rest.readUInt32BE(1);
      this.missingBytes = size - rest.length;
      if (this.missingBytes > 0) break;
      messages.push({ kind: String.fromCharCode(rest[0]), body: rest.subarray(HEAD_BYTES, size) });
      rest = rest.subarray(size);
    }
    this.pieces = rest.length > 0 ? [rest] : [];
    return messages;
  }
}

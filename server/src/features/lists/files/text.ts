import { t } from "@/core/i18n";
import { ListFault } from "../ListFault";

export type Bytes = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Excel's "Unicode text" is UTF-16, and says so in its first bytes. */
function decoderFor([first, second]: Uint8Array, fatal: boolean): InstanceType<typeof TextDecoder> {
  return new TextDecoder(first === 0xff && second === 0xfe ? "utf-16le" : "utf-8", { fatal });
}

/** For telling the format. It may end in the middle of a letter. */
export function glimpseOf(start: Uint8Array): string {
  return decoderFor(start, false).decode(start);
}

export async function* textOf(bytes: Bytes): AsyncGenerator<string> {
  let decoder: ReturnType<typeof decoderFor> | undefined;
  try {
    for await (const chunk of bytes) {
      yield (decoder ??= decoderFor(chunk, true)).decode(chunk, { stream: true });
    }
    decoder?.decode();
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    throw new ListFault(
      t(
        "The file's text is not UTF-8, so its accents would be garbled. Save it again as “CSV UTF-8” or as an Excel workbook, or choose UTF-8 when you export it.",
      ),
    );
  }
}

import { z } from "zod";
import { deviceStorage } from "./deviceStorage";
import { localLocks } from "./localLocks";
import { parseStored } from "./parseStored";

export interface RecordFormat<State> {
  /** What it refuses reads as `initial`. Keep it apart from the API's schemas, which change. */
  schema: z.ZodType<State>;
  /** Also fills in the fields that a stored record lacks, so adding one needs no upgrade. */
  initial: NoInfer<State>;
  /** The first turns version 1 into version 2, and so on. */
  upgrades?: ((state: unknown) => object)[];
}

export type Update<State> = (state: State) => State;

const envelopeSchema = z.object({ version: z.int().min(1), state: z.looseObject({}) });

/** One key's state. A change shows at once, and is then made to whatever the device holds by then. */
export class StoredRecord<State extends object> {
  state: State;
  private unsaved: Update<State>[] = [];

  constructor(
    readonly key: string,
    private text: string | null,
    private readonly format: RecordFormat<State>,
    private readonly onChange: () => void,
  ) {
    this.state = this.parse(text);
  }

  change(update: Update<State>): void {
    this.state = update(this.state);
    this.unsaved.push(update);
    this.onChange();
    // What a full device refuses stays in memory, and goes with the next change.
    localLocks.withLock("records", () => this.save()).catch(() => {});
  }

  /** Takes in what another tab has stored. */
  noteStored(text: string | null): void {
    if (text === this.text) return;
    this.text = text;
    this.state = this.unsaved.reduce((state, update) => update(state), this.parse(text));
    this.onChange();
  }

  noteErased(): void {
    this.unsaved = [];
    this.text = null;
    this.state = this.format.initial;
  }

  /** Undefined once the device holds every change. */
  unsavedText(): string | undefined {
    return this.unsaved.length > 0 ? this.toText() : undefined;
  }

  private toText(): string {
    return JSON.stringify({ version: (this.format.upgrades?.length ?? 0) + 1, state: this.state });
  }

  private async save(): Promise<void> {
    const { unsaved } = this;
    if (unsaved.length === 0) return;
    let saved = { text: "", count: 0 };
    await deviceStorage.update(this.key, (stored) => {
      if (this.unsaved === unsaved) this.noteStored(stored);
      saved = { text: this.toText(), count: unsaved.length };
      return saved.text;
    });
    unsaved.splice(0, saved.count);
    if (this.unsaved === unsaved) this.text = saved.text;
  }

  private parse(text: string | null): State {
    const { schema, initial, upgrades = [] } = this.format;
    const current = envelopeSchema
      .refine(({ version }) => version <= upgrades.length + 1)
      .transform(({ version, state }): unknown => ({
        ...initial,
        ...upgrades.slice(version - 1).reduce<object>((older, upgrade) => upgrade(older), state),
      }))
      .pipe(schema);
    return parseStored(current, text) ?? initial;
  }
}

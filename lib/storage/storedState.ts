import { create, type StoreApi, type UseBoundStore } from "zustand";
import { deviceLocks } from "./deviceLocks";
import { deviceStorage } from "./deviceStorage";
import type { Change } from "./deviceStorageTypes";
import { adoptFirstReleaseRecords } from "./firstReleaseRecords";
import { localLocks } from "./localLocks";
import { RECORD_PREFIX, recordKey, type Scope } from "./recordKeys";
import { StoredRecord, type RecordFormat } from "./StoredRecord";

interface StoredStateOptions<State> extends RecordFormat<State> {
  name: string;
  scope: Scope;
}

// Every account's records are read at launch, so that a change of account shows in the same frame.
const unopened = new Map<string, string | null>();
const opened = new Map<
  string,
  Pick<StoredRecord<object>, "noteStored" | "noteErased" | "unsavedText">
>();
const erasures = new Set<Change[]>();
const refreshers: (() => void)[] = [];
let ownerId: string | null = null;
let loading: Promise<void> | undefined;
let isLoaded = false;

/**
 * A store of plain data that survives a restart, and shows the record of whoever is signed in.
 * Create it at module level. Give `setState` a pure function wherever the new value depends on the
 * old: it is run again if another tab has written meanwhile.
 */
export function createStoredState<State extends object>({
  name,
  scope,
  ...format
}: StoredStateOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => format.initial);
  const show = store.setState;
  const refresh = (): void => show(ownRecord().state, true);
  const records = new Map<string, StoredRecord<State>>();

  function ownRecord(): StoredRecord<State> {
    const key = recordKey(scope, ownerId, name);
    const record =
      records.get(key) ?? new StoredRecord<State>(key, unopened.get(key) ?? null, format, refresh);
    records.set(key, record);
    opened.set(key, record);
    unopened.delete(key);
    return record;
  }

  store.setState = (
    changes: Partial<State> | ((state: State) => Partial<State>),
    replaces = false,
  ) =>
    ownRecord().change((state) => ({
      ...(replaces ? format.initial : state),
      ...(typeof changes === "function" ? changes(state) : changes),
    }));
  refreshers.push(refresh);
  refresh();
  return store;
}

function noteStored(key: string, text: string | null): void {
  const record = opened.get(key);
  if (record) record.noteStored(text);
  else unopened.set(key, text);
}

function eraseRecords(shouldGo: (key: string) => boolean): void {
  const keys = [...unopened.keys(), ...opened.keys()].filter(shouldGo);
  for (const key of keys) {
    unopened.delete(key);
    opened.get(key)?.noteErased();
  }
  const erasure = keys.map((key): Change => [key, null]);
  erasures.add(erasure);
  // Whatever stays behind is still shown to no other account.
  localLocks
    .withLock("records", () => deviceStorage.write(erasure))
    .catch(() => {})
    .finally(() => erasures.delete(erasure));
}

function unsavedChanges(): Change[] {
  const written = [...opened].flatMap(([key, record]): Change[] => {
    const text = record.unsavedText();
    return text ? [[key, text]] : [];
  });
  return [...[...erasures].flat(), ...written];
}

/** Has every store show this account's records, and erases what has ended for the one before. */
export function handRecordsTo(accountId: string | null, isPreviousDeleted: boolean): void {
  const previousId = ownerId;
  ownerId = accountId;
  const ended: Scope[] = isPreviousDeleted || !previousId ? ["signIn", "account"] : ["signIn"];
  if (isLoaded)
    eraseRecords((key) => ended.some((scope) => key.startsWith(recordKey(scope, previousId))));
  for (const refresh of refreshers) refresh();
}

async function load(): Promise<void> {
  deviceStorage.onWriteElsewhere((keys) => {
    for (const key of keys.filter((written) => written.startsWith(RECORD_PREFIX)))
      void localLocks.withLock("records", async () =>
        noteStored(key, await deviceStorage.get(key)),
      );
  });
  await deviceLocks.withLock("upgrade", adoptFirstReleaseRecords);
  for (const [key, text] of await deviceStorage.read(RECORD_PREFIX)) noteStored(key, text);
  deviceStorage.rescueOnClose(unsavedChanges);
  // The app may have been closed in the middle of a sign-out.
  const own = recordKey("signIn", ownerId);
  eraseRecords((key) => key.startsWith(`${RECORD_PREFIX}signIn.`) && !key.startsWith(own));
}

/** Resolves once every store shows what the device holds. If that cannot be read, they start empty. */
export function storedStateLoaded(): Promise<void> {
  return (loading ??= localLocks
    .withLock("records", load)
    .catch(() => {})
    .then(() => void (isLoaded = true)));
}

export function isStoredStateLoaded(): boolean {
  return isLoaded;
}

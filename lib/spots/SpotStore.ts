import { replaceEqualDeep } from "@tanstack/react-query";
import type { Spot } from "@/core/api/spots";
import type { SurveyedSquare } from "@/core/api/squares";
import { deviceStorage } from "../storage/deviceStorage";
import { localLocks } from "../storage/localLocks";
import { noteLetGo } from "./browsedTiles";
import { keptSquareTest } from "./keptAreas";
import { squareNameOf, StoredSquares, type Square } from "./StoredSquares";

/** Past this many spots outside kept areas, the squares that were looked at longest ago are let go. */
const ROOM = 3000;

/** The spots that one account knows, as the server last told of each. */
export class SpotStore {
  readonly loaded: Promise<void>;
  private readonly spots = new Map<string, Spot>();
  private readonly squares = new Map<string, { usedAtMs: number; spots: Set<Spot> }>();
  private readonly stamps = new Map<string, string | undefined>();
  /** As of when the server's last word on a spot held. It outlasts a forgotten spot. */
  private readonly heardAtMs = new Map<string, number>();
  private readonly unsavedSquares = new Set<string>();
  private readonly stored: StoredSquares;
  private readonly stopFollowing: () => void;
  private isChanged = false;
  private isClosed = false;

  constructor(
    accountId: string | null,
    private readonly onChange: (spots: ReadonlyMap<string, Spot>) => void,
  ) {
    this.stored = new StoredSquares(accountId);
    this.stopFollowing = deviceStorage.onWriteElsewhere((keys) =>
      this.onDevice(async () => this.adopt(await this.stored.readSquaresOf(keys))),
    );
    this.loaded = this.onDevice(async () => {
      this.adopt(await this.stored.readAll());
      this.note(await this.stored.takeFirstReleaseSpots(), 0);
    });
  }

  /** Answers can overtake each other and the user's own writes. */
  hasNewerWord(id: string, asOfMs: number): boolean {
    const heardAtMs = this.heardAtMs.get(id) ?? 0;
    return heardAtMs > asOfMs && heardAtMs <= Date.now();
  }

  note(spots: Spot[], asOfMs: number): void {
    const nowMs = Date.now();
    for (const spot of spots.filter(({ id }) => !this.hasNewerWord(id, asOfMs))) {
      this.heardAtMs.set(spot.id, asOfMs);
      for (const name of this.put(spot, nowMs)) this.unsavedSquares.add(name);
    }
    this.makeRoom(nowMs);
  }

  drop(ids: Iterable<string>, asOfMs: number): void {
    for (const id of ids) {
      this.heardAtMs.set(id, asOfMs);
      for (const name of this.remove(id)) this.unsavedSquares.add(name);
    }
    this.commit();
  }

  squareCounts(): { name: string; count: number }[] {
    return Array.from(this.squares, ([name, { spots }]) => ({ name, count: spots.size }));
  }

  /** The count gives away a spot that the device has forgotten and the server has not. */
  holds({ name, count, stamp }: SurveyedSquare): boolean {
    return this.stamps.get(name) === stamp && this.squares.get(name)?.spots.size === count;
  }

  /** Call it once all spots of these squares have been noted. */
  stamp(squares: SurveyedSquare[]): void {
    for (const { name, stamp } of squares) {
      this.stamps.set(name, stamp);
      this.unsavedSquares.add(name);
    }
    void this.onDevice(() => this.save());
  }

  noteUsed(names: Iterable<string>): void {
    for (const name of names) {
      const square = this.squares.get(name);
      if (square) square.usedAtMs = Date.now();
    }
  }

  makeRoom(nowMs: number = Date.now()): void {
    if (this.spots.size > ROOM) this.letOldestGo(nowMs);
    this.commit();
  }

  /** False if the device would not take everything. */
  async isSaved(): Promise<boolean> {
    let isSaved = false;
    await this.onDevice(async () => (isSaved = await this.save()));
    return isSaved;
  }

  close(): void {
    this.isClosed = true;
    this.stopFollowing();
  }

  /** Returns the squares that it changed, as does `remove`. */
  private put(given: Spot, usedAtMs: number): string[] {
    const known = this.spots.get(given.id);
    const spot = replaceEqualDeep(known, given);
    const name = squareNameOf(spot);
    const changed = spot === known ? [] : [...this.remove(spot.id), name];
    this.spots.set(spot.id, spot);
    this.squares.set(name, {
      usedAtMs,
      spots: (this.squares.get(name)?.spots ?? new Set<Spot>()).add(spot),
    });
    this.isChanged ||= spot !== known;
    return changed;
  }

  private remove(id: string): string[] {
    const spot = this.spots.get(id);
    if (!spot) return [];
    const name = squareNameOf(spot);
    const neighbours = this.squares.get(name)?.spots;
    neighbours?.delete(spot);
    if (neighbours?.size === 0) this.squares.delete(name);
    this.spots.delete(id);
    this.isChanged = true;
    return [name];
  }

  private letOldestGo(nowMs: number): void {
    const isKept = keptSquareTest();
    const loose = [...this.squares].filter(([name]) => !isKept(name));
    let excess = loose.reduce((sum, [, { spots }]) => sum + spots.size, -ROOM);
    const gone: string[] = [];
    for (const [name, { usedAtMs, spots }] of loose.sort(
      ([, a], [, b]) => a.usedAtMs - b.usedAtMs,
    )) {
      if (excess <= 0 || usedAtMs === nowMs) break;
      excess -= spots.size;
      for (const { id } of spots) this.remove(id);
      this.stamps.delete(name);
      this.unsavedSquares.add(name);
      gone.push(name);
    }
    if (gone.length > 0) noteLetGo(gone);
  }

  /** Takes squares as the device has them, but for what this tab has heard and has yet to save. */
  private adopt(squares: Map<string, Square>): void {
    for (const [name, { usedAtMs, stamp, spots }] of squares) {
      this.stamps.set(name, this.unsavedSquares.has(name) ? undefined : stamp);
      const isOwn = (id: string): boolean =>
        this.unsavedSquares.has(name) && this.heardAtMs.has(id);
      const storedIds = new Set(spots.map(({ id }) => id));
      for (const { id } of this.squares.get(name)?.spots ?? [])
        if (!storedIds.has(id) && !isOwn(id)) this.remove(id);
      for (const spot of spots) if (!isOwn(spot.id)) this.put(spot, usedAtMs);
    }
    this.commit();
  }

  private commit(): void {
    if (!this.isChanged || this.isClosed) return;
    this.isChanged = false;
    this.onChange(new Map(this.spots));
    void this.onDevice(() => this.save());
  }

  private async save(): Promise<boolean> {
    const squares = new Map<string, Square>();
    for (const name of this.unsavedSquares) {
      const { usedAtMs = 0, spots = [] } = this.squares.get(name) ?? {};
      squares.set(name, { usedAtMs, stamp: this.stamps.get(name), spots: [...spots] });
    }
    this.unsavedSquares.clear();
    try {
      if (squares.size > 0) await this.stored.write(squares);
      return true;
    } catch {
      for (const name of squares.keys()) this.unsavedSquares.add(name);
      return false;
    }
  }

  /** In order, also with the store before. With a device that fails, spots last until the app is closed. */
  private onDevice(work: () => Promise<unknown>): Promise<void> {
    return localLocks
      .withLock("spots", async () => void (this.isClosed || (await work())))
      .catch(() => {});
  }
}

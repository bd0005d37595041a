import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { and, eq, inArray } from "drizzle-orm";
import { expect } from "vitest";
import { spots } from "@/server/src/db/tables/spots";
import { plainPicture } from "@/test/support/pictures";
import { editSpot, readSpot } from "@/test/support/spotActs";
import type { Link, TestDevice } from "./TestDevice";

const PICKED = "file:///cache/picked.jpg";
const PICTURE = new Uint8Array(await plainPicture().jpeg().toBuffer());

/** Two foragers taking turns at one device with two tabs, and what each of them last chose. */
export class History {
  tabs = [];
  /** The form or question that each tab has open. */
  dialogs = [null, null];
  /** By id, each spot that its author means to exist. */
  private readonly meant = new Map();
  private readonly lastAudiences = new Map();
  private readonly idsWithUnsentEdit = new Set();
  private publicIds = [];
  private forager;

  constructor(
    readonly device: TestDevice,
    private readonly db,
    private readonly foragers,
    private readonly place,
  ) {}

  async begin() {
    this.device.files.set(PICKED, PICTURE);
    this.tabs[0] = await this.device.openTab();
    await this.step(() => this.changeAccount(0));
    this.tabs[1] = await this.device.openTab();
    return this;
  }

  /** With `syncingTab`, the link returns just before, and the act lands while an answer is on its way. */
  async step(act: () => unknown, link: Link = "up", syncingTab: number | null = null) {
    const { device } = this;
    if (syncingTab !== null) {
      Object.assign(device, { link: "up", heldAnswers: [] });
      this.tabs[syncingTab].comeToForeground();
      await device.callsAnswered();
      await this.expectNothingExposed();
    }
    device.link = link;
    let isDone = false;
    const acting = Promise.resolve(act()).finally(() => (isDone = true));
    acting.catch(() => {});
    await setImmediate();
    do await device.settle();
    while (!isDone);
    await device.settle();
    const result = await acting;
    await this.expectNothingExposed();
    return result;
  }

  /** Without a visibility, the form's own is left as it is. */
  async addSpot(tab, visibility?, hasPhoto = false) {
    const app = this.tabs[tab];
    const draft = {
      ...app.draftAt(this.place),
      ...(visibility && { visibility }),
      snackType: "plum",
      description: "As it was first written",
      photos: hasPhoto ? [{ id: randomUUID(), uri: PICKED }] : [],
    };
    await this.insist(tab, async () => {
      await app.saveSpot(draft, undefined, 2000);
      app.noteAudience(draft);
      const chosen = visibility ?? this.lastAudiences.get(this.forager) ?? "public";
      this.lastAudiences.set(this.forager, chosen);
      const { id, description, photos } = draft;
      const photoIds = photos.map((photo) => photo.id);
      this.meant.set(id, {
        id,
        authorId: this.forager.id,
        description,
        yield: draft.yield,
        visibility: chosen,
        photoIds,
      });
    });
    return draft.id;
  }

  ownSpotIds(tab) {
    const shownIds = this.tabs[tab].spotsOnDevice().map(({ id }) => id);
    return [...this.meant.values()]
      .filter(({ id, authorId }) => authorId === this.forager.id && shownIds.includes(id))
      .map(({ id }) => id);
  }

  /** Opens Edit and fills it in. `change` gives the fields to alter from those that the form shows. */
  openEdit(tab, id, change) {
    this.closeDialog(tab);
    const app = this.tabs[tab];
    const { before, close } = app.openEditForm(this.shown(tab, id));
    const { photos = before.photos, ...fields } = change(before);
    const finish = async () => {
      const receipt = await app.saveSpot({ ...before, ...fields, photos }, before, 2000);
      // A save is a later choice than whatever the other tab has open.
      for (const dialog of this.dialogs) if (dialog?.id === id) dialog.id = null;
      if (!receipt) this.idsWithUnsentEdit.add(id);
      const meant = this.meant.get(id);
      expect(meant, "a deleted spot was said to be saved").toBeDefined();
      const isDropped = (photoId) =>
        before.photos.some((photo) => photo.id === photoId && !photos.includes(photo));
      Object.assign(meant, fields, {
        photoIds: meant.photoIds.filter((photoId) => !isDropped(photoId)),
      });
    };
    this.dialogs[tab] = { id, close, finish };
  }

  askToDelete(tab, id) {
    this.closeDialog(tab);
    const { confirm, close } = this.tabs[tab].askToDelete(this.shown(tab, id));
    this.dialogs[tab] = { id, close, finish: () => confirm().then(() => this.meant.delete(id)) };
  }

  async finishDialog(tab) {
    if (this.dialogs[tab]) await this.insist(tab, this.dialogs[tab].finish);
    this.closeDialog(tab);
  }

  closeDialog(tab) {
    this.dialogs[tab]?.close();
    this.dialogs[tab] = null;
  }

  /** On the forager's other device. Against an edit that is still unsent, the later arrival would win. */
  async makePrivateElsewhere(id) {
    if (!this.publicIds.includes(id) || this.idsWithUnsentEdit.has(id)) return;
    const changes = { visibility: "private", description: "Rewritten on another device" };
    await editSpot(this.forager, { id }, changes);
    Object.assign(this.meant.get(id), changes);
  }

  async restart(tab) {
    this.tabs[tab].close();
    this.dialogs[tab] = null;
    this.tabs[tab] = await this.device.openTab();
  }

  changeAccount(tab) {
    this.forager = this.foragers.find((forager) => forager !== this.forager);
    this.tabs[tab].endSession("signed out");
    this.tabs[tab].startSession(this.forager);
    this.dialogs.forEach((_, each) => this.closeDialog(each));
    this.look(tab);
  }

  look(tab) {
    this.tabs[tab].comeToForeground();
    this.tabs[tab].lookAround(this.place);
  }

  /** Each forager signs in once more on a good link, and retries whatever was refused. */
  async expectServerToHoldLastChoices() {
    for (const tab of [0, 1]) {
      await this.step(() => this.changeAccount(tab));
      await this.step(() => this.tabs[tab].retryAll());
      expect(this.tabs[tab].queuedEdits()).toEqual([]);
    }
    const ids = (await this.onServer()).map(({ id }) => id);
    expect(ids.sort(), "the spots on the server").toEqual([...this.meant.keys()].sort());
    for (const spot of this.meant.values()) {
      const author = this.foragers.find(({ id }) => id === spot.authorId);
      expect(await readSpot(author, spot)).toMatchObject(spot);
    }
    for (const app of this.tabs)
      expect(app.currentAccountId(), "a tab's sign-in").toBe(this.forager.id);
  }

  private shown(tab, id) {
    return this.tabs[tab].spotsOnDevice().find((spot) => spot.id === id);
  }

  /** A user gives up on a refusal, and after any other failure tries again once the link is back. */
  private async insist(tab, press) {
    try {
      await press();
    } catch (error) {
      if (!error.kind) throw error;
      if (!error.isRetryable) return;
      this.device.link = "up";
      await this.device.callsAnswered();
      this.tabs[tab].comeToForeground();
      await this.insist(tab, press);
    }
  }

  private onServer() {
    const authorIds = this.foragers.map(({ id }) => id);
    return this.db
      .select({ id: spots.id, visibility: spots.visibility })
      .from(spots)
      .where(and(inArray(spots.authorId, authorIds), eq(spots.status, "active")));
  }

  private async expectNothingExposed() {
    const before = this.publicIds;
    this.publicIds = (await this.onServer())
      .filter(({ visibility }) => visibility === "public")
      .map(({ id }) => id);
    for (const id of this.publicIds.filter((each) => !before.includes(each))) {
      expect(this.meant.get(id)?.visibility, "the last choice for a spot just published").toBe(
        "public",
      );
      expect(
        this.dialogs.map((dialog) => dialog?.id),
        "published behind its form",
      ).not.toContain(id);
    }
    for (const app of this.tabs) {
      const secrets = app.spotsOnDevice().filter(({ visibility }) => visibility !== "public");
      expect(secrets.filter(({ authorId }) => authorId !== app.currentAccountId())).toEqual([]);
    }
  }
}

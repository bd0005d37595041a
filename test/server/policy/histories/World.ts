export const STARTED_AT = new Date("2027-09-10T12:00:00Z");

/** The plain reference: what has happened so far, and who may see what by the rules as written. */
export class World {
  spots = [];
  /** Each has an `id`, an `inviteCode`, an `owner` and a set of `members`. */
  groups = [];
  /** Each has an `id`, an `owner`, `stops`, a `visibility` and perhaps a `group`. */
  routes = [];
  foragers;
  admin;

  constructor(admin, others) {
    this.foragers = [admin, ...others].map((client) => ({
      ...client,
      follows: new Set(),
      blocks: new Set(),
      collected: new Set(),
      harvested: [],
      reminded: new Set(),
      news: [],
    }));
    [this.admin] = this.foragers;
  }

  canSee(reader, spot) {
    if (spot.status === "deleted") return false;
    if (reader === spot.author) return true;
    if (spot.status === "hidden") return false;
    return spot.visibility === "public" || Boolean(spot.group?.members.has(reader));
  }

  canRead(reader, { owner, visibility, group }) {
    return reader === owner || visibility === "link" || Boolean(group?.members.has(reader));
  }

  canReview(reader, { status, visibility }) {
    return (
      reader === this.admin &&
      (status === "hidden" || (status === "active" && visibility === "public"))
    );
  }

  seenBy(reader, spots = this.spots) {
    return [...spots].filter((spot) => this.canSee(reader, spot));
  }

  isInAudience(reader, spot, { wasPublic, group }) {
    return (
      this.canSee(reader, spot) &&
      Boolean(wasPublic || reader === spot.author || group?.members.has(reader))
    );
  }

  commentsFor(reader, spot) {
    return spot.comments.filter(
      (comment) => this.isInAudience(reader, spot, comment) && !reader.blocks?.has(comment.writer),
    );
  }

  visitsOf(spot) {
    return spot.visits.toSorted((a, b) => b.seenAt.localeCompare(a.seenAt));
  }

  lastVisitOf(spot) {
    const last = this.visitsOf(spot).find(({ isDenied }) => !isDenied);
    return last ? { state: last.state, seenOn: last.seenAt.slice(0, 10) } : null;
  }

  correctionsFor(reader, spot) {
    if (!this.canSee(reader, spot)) return [];
    return spot.corrections.filter(
      ({ proposer }) =>
        reader === proposer || (reader === spot.author && !reader.blocks.has(proposer)),
    );
  }

  /** An item has a `kind`, and may have a `spot`, a `named` forager and a test of whether it still `stands`. */
  tell(actor, readers, item) {
    for (const reader of new Set(readers))
      if (reader !== actor) reader.news.unshift({ ...item, isRead: false });
  }

  tellOnce(reader, item) {
    const isSame = (old) => ["kind", "spot", "named"].every((field) => old[field] === item[field]);
    if (!reader.news.some(isSame)) this.tell(item.named, [reader], item);
  }

  inboxOf(reader) {
    return reader.news.filter(
      ({ spot, named, stands }) =>
        (!spot || this.canSee(reader, spot)) &&
        !reader.blocks.has(named) &&
        (stands?.(reader) ?? true),
    );
  }

  endMembership(group, member) {
    group.members.delete(member);
    for (const thing of [...this.spots, ...this.routes]) {
      if (thing.group === group && (thing.author ?? thing.owner) === member)
        Object.assign(thing, { visibility: "private", group: null });
    }
  }
}

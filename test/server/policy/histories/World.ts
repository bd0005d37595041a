/** The plain reference: what has happened so far, and who may see what by the rules as written. */
export class World {
  spots = [];
  /** Each has an `id`, an `inviteCode`, an `owner` and a set of `members`. */
  groups = [];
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
      routes: [],
    }));
    [this.admin] = this.foragers;
  }

  canSee(reader, spot) {
    if (spot.status === "deleted") return false;
    if (reader === spot.author) return true;
    if (spot.status === "hidden") return false;
    return spot.visibility === "public" || Boolean(spot.group?.members.has(reader));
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

  commentsFor(reader, spot) {
    if (!this.canSee(reader, spot)) return [];
    return spot.comments.filter(
      ({ writer, wasPublic, group }) =>
        (wasPublic || reader === spot.author || group?.members.has(reader)) &&
        !reader.blocks?.has(writer),
    );
  }

  endMembership(group, member) {
    group.members.delete(member);
    for (const spot of this.spots) {
      if (spot.group === group && spot.author === member)
        Object.assign(spot, { visibility: "private", group: null });
    }
  }
}

import type { Foothold } from "./joins";
import { edgeOf, type Network } from "./network";

/** A way through the network. Its first and last links are followed only in part. */
export interface Course {
  from: Foothold;
  to: Foothold;
  links: number[];
}

/** How far the course runs along each of its links. */
export function linkLengthsM({ lengthM }: Network, { from, to, links }: Course): number[] {
  return links.map((link, index) => {
    const start = index === 0 ? from.share : 0;
    const end = index === links.length - 1 ? to.share : 1;
    return (end - start) * lengthM[edgeOf(link)];
  });
}

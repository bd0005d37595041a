import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { visitsApi, type Visit } from "@/core/api/visits";
import { t } from "@/core/i18n";
import { spotTitle } from "@/core/snacks";
import type { VisitState } from "@/core/visits";
import { savedMessage } from "@/lib/edits/editMessages";
import { submit } from "@/lib/edits/editSending";
import { sightingOf, type VisitEdit } from "@/lib/edits/visitEdit";
import { isSecondTap } from "@/lib/feedback/doubleTap";
import { showFailure } from "@/lib/feedback/failures";
import { tick } from "@/lib/feedback/haptics";
import { showToast } from "@/lib/feedback/toast";
import { requireForager } from "@/lib/session/signInGate";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { newVisit, takeVisitBack } from "@/lib/visits/visitSaving";
import { useQueued } from "../outbox/use-outbox";
import { useQueuedPhotos } from "../spots/use-queued-photos";
import { useApiPages } from "../use-api-query";
import { useToday } from "../use-today";

export interface ShownVisit extends Visit {
  isWaiting?: boolean;
  /** Set while its photo is only on this device. */
  photoUri?: string;
}

export interface Visits {
  /** Latest first. */
  shown: ShownVisit[];
  query: UseInfiniteQueryResult<Visit[]>;
  /** The user's own of today, while it is the latest. */
  current: ShownVisit | undefined;
  say: (state: VisitState) => void;
  takeBack: (visit: Visit) => void;
}

function toOwnVisit({ body }: VisitEdit): ShownVisit {
  return {
    id: body.id,
    spotId: body.spotId,
    ...sightingOf(body),
    photoId: null,
    isMine: true,
    isDenied: false,
  };
}

/** The server's list of a spot's visits, under those and the photos that are still in the outbox. */
function useWithQueued(spotId: string, known: Visit[]): ShownVisit[] {
  const photos = useQueued("visitPhoto");
  const files = useQueuedPhotos(spotId, "visitPhoto");
  const waiting = useQueued("visit")
    .filter(({ body, refusal }) => body.spotId === spotId && !refusal)
    .map((item) => ({ ...toOwnVisit(item), isWaiting: true }))
    .reverse();
  const byId = new Map(
    [...waiting, ...known].map((visit): [string, ShownVisit] => [visit.id, visit]),
  );
  return [...byId.values()]
    .sort((a, b) => b.seenOn.localeCompare(a.seenOn))
    .map((visit) => {
      const photoId = photos.find(({ body }) => body.visitId === visit.id)?.body.id;
      const photoUri = files.find(({ id }) => id === photoId)?.uri;
      return photoId && photoUri ? { ...visit, photoId, photoUri } : visit;
    });
}

export function useVisits(spot: ShownSpot): Visits {
  const query = useApiPages(
    visitsApi.listVisits,
    { params: { id: spot.id } },
    { enabled: !spot.isWaiting },
  );
  // On a weak signal a write can get through where reading the list again does not.
  const [written, setWritten] = useState({ atMs: 0, visits: [] as Visit[] });
  const known = (last: typeof written): Visit[] =>
    last.atMs > query.dataUpdatedAt ? last.visits : (query.data ?? []);
  const noteWrite = (change: (visits: Visit[]) => Visit[]): void => {
    const atMs = Date.now();
    setWritten((last) => ({ atMs, visits: change(known(last)) }));
  };

  const shown = useWithQueued(spot.id, known(written));
  const today = useToday();
  const current =
    shown[0]?.isMine && shown[0].seenOn === today && !shown[0].isDenied ? shown[0] : undefined;

  async function remove(visit: Visit): Promise<void> {
    await takeVisitBack(visit);
    noteWrite((visits) => visits.filter(({ id }) => id !== visit.id));
  }

  async function say(state: VisitState): Promise<void> {
    if (current?.state === state || isSecondTap(`say ${state}`) || !(await requireForager()))
      return;
    tick();
    const edit = newVisit({ id: spot.id, title: spotTitle(spot) }, state);
    const receipt = await submit({ writes: [edit] });
    if (receipt) noteWrite((visits) => [toOwnVisit(edit), ...visits]);
    showToast(savedMessage("visit", receipt, false));
    // It mends a wrong tap. If that one cannot be taken back now, the later visit counts anyway.
    if (current && !current.photoId) await remove(current).catch(() => {});
  }

  return {
    shown,
    query,
    current,
    say: (state) => void say(state).catch(showFailure),
    takeBack(visit) {
      if (!isSecondTap("take a visit back"))
        remove(visit).then(() => showToast(t("Visit taken back")), showFailure);
    },
  };
}

import type { StopSpot } from "@/core/api/routes";
import { spotTitle } from "@/core/snacks";
import type { VisitState } from "@/core/visits";
import { newClientId } from "../clientId";
import { savedMessage } from "../edits/editMessages";
import { submit } from "../edits/editSending";
import { showToast } from "../feedback/toast";
import { today } from "../format/calendar";
import type { Measure } from "../format/quantity";
import { deleteHarvest, logHarvest } from "../harvests/harvestSaving";
import type { Arrival } from "../routes/guidedTrip";
import { useRipeOffer } from "../visits/harvestVisit";
import { newVisit, takeVisitBack } from "../visits/visitSaving";
import { moveOnFrom, noteAt } from "./tripSteps";

export async function pickAt(spot: StopSpot, arrival: Arrival, measure: Measure): Promise<void> {
  const { id: spotId, snackType, plantId } = spot;
  const harvest = { id: arrival.harvestId, snackType, ...measure, date: today(), spotId };
  const said = useRipeOffer.getState().isTaken ? "ripe" : null;
  showToast(await logHarvest({ ...harvest, spotTitle: spotTitle(spot) }, arrival.visitId));
  noteAt(spotId, { picked: { snackType, plantId, ...measure }, said });
  moveOnFrom(spotId);
}

export async function sayAt(spot: StopSpot, arrival: Arrival, state: VisitState): Promise<void> {
  const visit = newVisit({ id: spot.id, title: spotTitle(spot) }, state, { id: arrival.visitId });
  showToast(savedMessage("visit", await submit({ writes: [visit] }), false));
  noteAt(spot.id, { said: state });
  moveOnFrom(spot.id);
}

export async function takeBack({ key, harvestId, visitId, picked, said }: Arrival): Promise<void> {
  if (picked) await deleteHarvest(harvestId);
  // The server never takes a deleted item's id again.
  noteAt(key, { picked: null, harvestId: newClientId() });
  if (said) await takeVisitBack({ id: visitId, spotId: key });
  noteAt(key, { said: null, visitId: newClientId() });
}

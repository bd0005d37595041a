import { harvestsApi } from "@/core/api/harvests";
import { sendWrite } from "../api/writes";
import { changedFieldsOf } from "../edits/changedFields";
import { savedMessage } from "../edits/editMessages";
import { deleteEverywhere, submit } from "../edits/editSending";
import { fieldsOf } from "../outbox/outboxItem";
import { visitsOfHarvest } from "../visits/harvestVisit";
import type { CheckedHarvest } from "./harvestDraft";
import { useLastUnit } from "./lastUnit";

/** Resolves to what to tell the user. */
export async function logHarvest(
  { spotTitle, ...body }: CheckedHarvest,
  visitId?: string,
): Promise<string> {
  useLastUnit.setState({ unit: body.unit });
  const receipt = await submit({
    writes: [{ kind: "harvest", body, spotTitle }, ...visitsOfHarvest(body, spotTitle, visitId)],
  });
  return savedMessage("harvest", receipt, true);
}

/** Sends only what the form changed, since the harvest may have been changed elsewhere meanwhile. */
export async function editHarvest(
  { spotTitle, ...body }: CheckedHarvest,
  before: CheckedHarvest,
): Promise<string> {
  const changedFields = changedFieldsOf(body, before, [["quantity", "unit"]]);
  const changes = { params: { id: body.id }, body: fieldsOf(body, changedFields) };
  const receipt = await submit({
    writes: [{ kind: "harvest", body, spotTitle }],
    changedFields,
    ifSynced: () => sendWrite(harvestsApi.updateHarvest, changes).then(() => ({})),
  });
  return savedMessage("harvest", receipt, true);
}

export function deleteHarvest(id: string): Promise<void> {
  return deleteEverywhere(id, () => sendWrite(harvestsApi.deleteHarvest, { params: { id } }));
}

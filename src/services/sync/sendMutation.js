import { listIds } from "../../utils/lists";
import { VisitContent } from "../visits/storedFormat";
import {
  getMutationFields,
  getPhotoLabel,
  isSameProperty,
} from "../visits/visitRecord";

import { applyAcceptedMutation, applyServerVisit } from "./serverResponses";
import { isRefusal } from "./syncErrors";

const getRank = (visitStore, visitId) =>
  listIds(visitStore.listRankedRecords()).indexOf(visitId) + 1;

/** Does nothing if the user has corrected the address since `oldProperty` was read. */
const replaceProperty = (record, oldProperty, property) =>
  isSameProperty(record.content.property, oldProperty)
    ? {
        ...record,
        content: VisitContent.parse({ ...record.content, property }),
      }
    : record;

const createMissingProperty = async ({ api, visitStore }, visitId) => {
  const { property } = visitStore.getRecord(visitId).content;
  if (property.id !== null) return;
  const createdProperty = await api.createProperty(property);
  await visitStore.updateVisit(visitId, (record) =>
    replaceProperty(record, property, createdProperty),
  );
};

const storeMutation = ({ visitStore, createId }, visitId) =>
  visitStore.updateVisit(visitId, (record) => {
    const { content } = record;
    if (record.mutation || content.property.id === null) return record;
    return {
      ...record,
      mutation: { id: createId(), rank: getRank(visitStore, visitId), content },
    };
  });

const buildRequestBody = ({ id, base, mutation }) => ({
  ...getMutationFields(mutation.content),
  photoLabels: mutation.content.photos.map(getPhotoLabel),
  id,
  mutationId: mutation.id,
  baseVersion: base?.version ?? 0,
  baseMutationId: base?.mutationIds.at(-1),
  rank: mutation.rank,
});

const storeResponse = async (
  { visitStore, createId },
  { id, mutation },
  { visit, isConflict },
) => {
  if (isConflict) {
    await visitStore.updateVisit(id, (record) =>
      applyServerVisit(record, visit, createId),
    );
    return;
  }
  const hasMovedSinceCreation =
    visit.version === 1 && mutation.rank !== getRank(visitStore, id);
  if (hasMovedSinceCreation)
    await visitStore.updateOrder(() => ({ isUnsent: true }));
  await visitStore.updateVisit(id, (record) =>
    applyAcceptedMutation(record, visit),
  );
};

/** Drops a refused mutation, so that the next one carries the user's latest content. */
const storeRefusal = ({ visitStore }, { id, mutation }, error) =>
  visitStore.updateVisit(id, (record) => {
    const { property } = mutation.content;
    const newRecord = { ...record, mutation: null };
    // A server that was restored from a backup can lack the property, which is then created again.
    return error.code === "property_not_found"
      ? replaceProperty(newRecord, property, { ...property, id: null })
      : newRecord;
  });

/** Sends the visit's stored mutation, storing one first if it has none. */
export const sendMutation = async (context, visitId) => {
  await createMissingProperty(context, visitId);
  await storeMutation(context, visitId);
  const record = context.visitStore.getRecord(visitId);
  if (!record.mutation) return;

  try {
    const response = await context.api.sendVisitMutation(
      buildRequestBody(record),
    );
    await storeResponse(context, record, response);
  } catch (error) {
    if (isRefusal(error)) await storeRefusal(context, record, error);
    if (error.code !== "property_not_found") throw error;
  }
};

import { isDeleted, needsMutation } from "../visits/visitRecord";

import { deleteRemovedPhotos, uploadPendingPhotos } from "./pushPhotos";
import { sendMutation } from "./sendMutation";
import { applyVisitTombstone } from "./serverResponses";

// A conflict or an edit during the request needs another mutation. The rest waits for a retry.
const MAX_MUTATIONS_PER_PASS = 3;

const pushChanges = async (context, visitId) => {
  const getRecord = () => context.visitStore.getRecord(visitId);

  for (
    let count = 0;
    count < MAX_MUTATIONS_PER_PASS && needsMutation(getRecord());
    count += 1
  ) {
    await sendMutation(context, visitId);
    if (isDeleted(getRecord())) return;
  }
  if (needsMutation(getRecord())) return;
  // Deletions go first, to make room under the photo limit.
  await deleteRemovedPhotos(context, visitId);
  await uploadPendingPhotos(context, visitId);
};

/** Sends one visit's deletion, or else its property, its fields and its photos. */
export const pushVisit = async (context, visitId) => {
  const { api, visitStore } = context;
  if (isDeleted(visitStore.getRecord(visitId))) {
    await api.deleteVisit(visitId);
    await visitStore.updateRecord(visitId, applyVisitTombstone);
    return;
  }
  try {
    await pushChanges(context, visitId);
  } catch (error) {
    if (error.code !== "visit_deleted") throw error;
    await visitStore.updateRecord(visitId, applyVisitTombstone);
  }
};

import { listIds } from "../../utils/lists";
import { hasUnsentChanges } from "../visits/visitRecord";

import { downloadThumbnails } from "./downloadThumbnails";
import { pullVisits } from "./pullVisits";
import { pushVisit } from "./pushVisit";

const pushOrder = async ({ api, visitStore }) => {
  const sentOrder = visitStore.getOrder();
  if (!sentOrder.isUnsent) return;
  await api.reorderVisits(sentOrder.visitIds);
  await visitStore.updateOrder((order) => ({ isUnsent: order !== sentOrder }));
};

/** Pushes this phone's changes and pulls the server's. Resolves with true if no retry is needed. */
export const runSyncPass = async (context) => {
  const { visitStore, syncProgress } = context;
  const listQueuedIds = () =>
    listIds(visitStore.listRecords().filter(hasUnsentChanges));

  for (const visitId of listQueuedIds()) {
    await syncProgress.trackPush(visitId, () => pushVisit(context, visitId));
  }
  await pushOrder(context);
  await pullVisits(context);
  // A pull can settle a visit whose push failed, as when the refused photo has a tombstone.
  syncProgress.clearFailures({ exceptIds: listQueuedIds() });
  await downloadThumbnails(context);

  return listQueuedIds().every(
    (visitId) => syncProgress.getProgress(visitId).isRefused,
  );
};

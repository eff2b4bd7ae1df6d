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
  const { visitStore, progress } = context;
  const listQueuedRecords = () =>
    visitStore.listRecords().filter(hasUnsentChanges);

  for (const { id } of listQueuedRecords()) {
    await progress.trackPush(id, () => pushVisit(context, id));
  }
  await pushOrder(context);
  await pullVisits(context);
  await downloadThumbnails(context);

  return listQueuedRecords().every(({ id }) => progress.get(id).isRefused);
};

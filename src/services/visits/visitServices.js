import { selectUser } from "../../redux/sessionSlice";
import { visitsChanged } from "../../redux/visitsSlice";
import { runSyncPass } from "../sync/syncPass";
import { createSyncProgress } from "../sync/syncProgress";
import { createSyncScheduler } from "../sync/syncScheduler";

import { startPhotoCleanup } from "./photoCleanup";
import { loadPhotoStore } from "./photoStore";
import { createVisitActions } from "./visitActions";
import { loadVisitStore } from "./visitStore";
import { getVisitView } from "./visitView";

/** Loads the user's visits into `store` and starts syncing them, without waiting for the network. */
export const startVisitServices = async ({
  user,
  api,
  adapters,
  store,
  userStorage,
  draftStorage,
}) => {
  const { createId, network } = adapters;
  const visitStore = await loadVisitStore(userStorage);
  const photoStore = await loadPhotoStore({ userId: user.id, api, adapters });
  let isStopped = false;

  const publishVisits = () => {
    if (isStopped) return;
    const visits = visitStore
      .listRankedRecords()
      .map((record, index) =>
        getVisitView(record, index + 1, syncProgress.getProgress(record.id)),
      );
    store.dispatch(visitsChanged(visits));
  };

  // A guest has no visits, but can upgrade while these services keep running.
  const hasFullAccount = () =>
    !user.isAnonymous || selectUser(store.getState())?.isAnonymous === false;

  const syncProgress = createSyncProgress({ network, onChange: publishVisits });
  const scheduler = createSyncScheduler({
    adapters,
    isEnabled: hasFullAccount,
    runPass: (isPassRequested) =>
      runSyncPass({
        api,
        visitStore,
        photoStore,
        syncProgress,
        createId,
        isPassRequested,
      }),
  });
  const { requestSync } = scheduler;

  const stop = () => {
    isStopped = true;
    scheduler.stop();
    return visitStore.close();
  };

  visitStore.subscribe(publishVisits);
  publishVisits();
  startPhotoCleanup({ visitStore, photoStore, draftStorage });
  requestSync();

  return {
    photoStore,
    requestSync,
    stop,
    actions: {
      ...createVisitActions({ visitStore, photoStore, createId, requestSync }),
      retrySync: () => {
        syncProgress.clearFailures();
        return requestSync();
      },
    },

    /** Removes everything that this phone holds for the user, including drafts. */
    erase: async () => {
      await stop();
      const keys = await userStorage.listKeys();
      await Promise.all([
        ...keys.map(userStorage.removeItem),
        photoStore.erase(),
      ]);
    },
  };
};

import { useHasVisitDraft } from "../../hooks/visits/useVisitDrafts";
import { useVisitActions } from "../../hooks/visits/useVisits";
import {
  describeSyncError,
  describeSyncState,
} from "../../utils/visits/visitLabels";
import Notice from "../display/Notice";
import OfflineBanner from "../feedback/OfflineBanner";
import VisitSyncNotice from "../visits/VisitSyncNotice";

/** Everything about `visit` that needs the buyer's attention. Usually renders nothing. */
const VisitAlerts = ({ visit, onDraftPress }) => {
  const { retrySync } = useVisitActions();
  const hasDraft = useHasVisitDraft(visit.id);
  return (
    <>
      <OfflineBanner />
      <VisitSyncNotice visit={visit} />
      {visit.syncState === "failed" ? (
        <Notice
          icon="refresh-cw"
          tone="danger"
          title={describeSyncState(visit).label}
          message={describeSyncError(visit)}
          onPress={() => retrySync()}
        />
      ) : null}
      {hasDraft ? (
        <Notice
          icon="edit-3"
          tone="muted"
          title="Unsaved changes"
          message="Pick up where you left off."
          onPress={onDraftPress}
        />
      ) : null}
    </>
  );
};

export default VisitAlerts;

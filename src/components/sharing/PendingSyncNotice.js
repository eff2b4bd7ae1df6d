import { useIsOnline } from "../../hooks/useIsOnline";
import { useVisitActions } from "../../hooks/visits/useVisits";
import { formatStreetLine } from "../../utils/addresses";
import { describePendingSync } from "../../utils/sharing";
import Notice from "../display/Notice";

/** Explains why an unsynced `visit` cannot be shared yet. Pressing a failure retries the sync. */
const PendingSyncNotice = ({ visit }) => {
  const isOnline = useIsOnline();
  const { retrySync } = useVisitActions();
  const title = `${formatStreetLine(visit.property)} hasn't synced yet`;
  const message = describePendingSync(visit, isOnline);

  return isOnline && visit.syncState === "failed" ? (
    <Notice
      icon="refresh-cw"
      tone="danger"
      title={title}
      message={`${message} Tap to retry.`}
      onPress={() => retrySync()}
    />
  ) : (
    <Notice icon="upload-cloud" tone="muted" title={title} message={message} />
  );
};

export default PendingSyncNotice;

import { View } from "react-native";

import { VISIT_NOTICES } from "../../constants/visits";
import { describeSyncState } from "../../utils/visits/visitLabels";
import Badge from "../display/Badge";
import VisitStatusBadge from "../visits/VisitStatusBadge";

/** What is notable about a visit. A failed sync is not a badge but the row's Retry button. */
const VisitBadges = ({ visit }) => {
  const { status, notice, syncState } = visit;
  const hasStatusBadge = status !== "visited";
  const hasSyncBadge =
    syncState === "synced"
      ? !hasStatusBadge && !notice
      : syncState !== "failed";
  return (
    <View className="mt-1 flex-row flex-wrap gap-1">
      {hasStatusBadge ? <VisitStatusBadge status={status} /> : null}
      {notice ? (
        <Badge label={VISIT_NOTICES[notice].label} icon="info" />
      ) : null}
      {hasSyncBadge ? <Badge {...describeSyncState(visit)} /> : null}
    </View>
  );
};

export default VisitBadges;

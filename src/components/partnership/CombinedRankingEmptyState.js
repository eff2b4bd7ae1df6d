import { useOpenMapAction } from "../../hooks/useOpenMapAction";
import EmptyState from "../feedback/EmptyState";

const CombinedRankingEmptyState = ({ hasPartner, onAddPartnerPress }) => {
  const openMapAction = useOpenMapAction();

  return hasPartner ? (
    <EmptyState
      icon="users"
      title="No homes yet"
      message="Visits that either of you records appear here."
      action={openMapAction}
    />
  ) : (
    <EmptyState
      icon="users"
      title="Buying with someone?"
      message="Rank homes by both your scores, and see where the two of you differ."
      action={{ label: "Add a partner", onPress: onAddPartnerPress }}
    />
  );
};

export default CombinedRankingEmptyState;

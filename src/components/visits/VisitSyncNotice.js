import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { VISIT_NOTICES } from "../../constants/visits";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useVisitActions } from "../../hooks/visits/useVisits";
import { showErrorToast, showToast } from "../../utils/toast";
import Button from "../controls/Button";
import Notice from "../display/Notice";

/** Tells the user how sync reconciled this visit with another device, if it had to. */
const VisitSyncNotice = ({ visit }) => {
  const navigation = useNavigation();
  const { updateVisit, dismissNotice } = useVisitActions();
  const keepVisit = useApiMutation({
    // Saving a deleted visit stores it under a new id.
    mutationFn: () => updateVisit(visit, {}),
    onSuccess: (visitId) => {
      navigation.setParams({ visitId });
      showToast("Kept as a new visit");
    },
  });

  if (!visit.notice) return null;
  const { icon, label, message } = VISIT_NOTICES[visit.notice];

  return (
    <View className="rounded-photo bg-rating-subtle">
      <Notice icon={icon} title={label} message={message} tone="rating" />
      <View className="px-4 pb-4">
        {visit.notice === "deleted_elsewhere" ? (
          <Button
            label="Keep as a new visit"
            isCompact
            isLoading={keepVisit.isPending}
            onPress={() => keepVisit.mutate()}
          />
        ) : (
          <Button
            label="Got it"
            variant="secondary"
            isCompact
            onPress={() => dismissNotice(visit.id).catch(showErrorToast)}
          />
        )}
      </View>
    </View>
  );
};

export default VisitSyncNotice;

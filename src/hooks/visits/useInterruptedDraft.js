import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { VISIT_DRAFT_PREFIX } from "../../utils/visits/visitDrafts";
import { useServices } from "../useServices";

/** At launch, reopens the visit editor if the system killed the app behind the photo picker. */
export const useInterruptedDraft = () => {
  const navigation = useNavigation();
  const { draftStorage } = useServices();

  useEffect(() => {
    const draft = draftStorage
      .listDrafts(VISIT_DRAFT_PREFIX)
      .find(({ isPickerOpen }) => isPickerOpen);
    if (draft) navigation.navigate("VisitEditor", { visitId: draft.id });
  }, [draftStorage, navigation]);
};

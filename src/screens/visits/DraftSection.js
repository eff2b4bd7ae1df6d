import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import DraftRow from "../../components/visitList/DraftRow";
import { useServices } from "../../hooks/useServices";
import { useVisitDrafts } from "../../hooks/visits/useVisitDrafts";
import DiscardDraftModal from "../../modals/visits/DiscardDraftModal";
import { showErrorToast } from "../../utils/toast";
import { getVisitDraftKey } from "../../utils/visits/visitDrafts";

/** The visits that were started or changed but not saved. */
const DraftSection = () => {
  const navigation = useNavigation();
  const { draftStorage } = useServices();
  const drafts = useVisitDrafts();
  const [draftToDiscard, setDraftToDiscard] = useState(null);

  const handleDiscard = () => {
    draftStorage
      .removeDraft(getVisitDraftKey(draftToDiscard.id))
      .catch(showErrorToast);
    setDraftToDiscard(null);
  };

  return (
    <>
      {drafts.map((draft) => (
        <DraftRow
          key={draft.id}
          draft={draft}
          onPress={() =>
            navigation.navigate("VisitEditor", { visitId: draft.id })
          }
          onDiscardPress={() => setDraftToDiscard(draft)}
        />
      ))}
      {draftToDiscard ? (
        <DiscardDraftModal
          draft={draftToDiscard}
          onConfirm={handleDiscard}
          onClose={() => setDraftToDiscard(null)}
        />
      ) : null}
    </>
  );
};

export default DraftSection;

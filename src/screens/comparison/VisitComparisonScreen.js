import { useState } from "react";

import ComparisonTable from "../../components/comparison/ComparisonTable";
import Button from "../../components/controls/Button";
import IconButton from "../../components/controls/IconButton";
import EmptyState from "../../components/feedback/EmptyState";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import StackHeader from "../../components/layout/StackHeader";
import { useComparedVisits } from "../../hooks/visits/useComparedVisits";
import { useVisits } from "../../hooks/visits/useVisits";
import ShareModal from "../../modals/sharing/ShareModal";
import VisitPickerModal from "../../modals/visits/VisitPickerModal";

const MIN_VISIT_COUNT = 2;
const MAX_VISIT_COUNT = 3;

const VisitComparisonScreen = () => {
  const allVisits = useVisits();
  const [selectedIds, setSelectedIds] = useState(() =>
    allVisits.slice(0, MAX_VISIT_COUNT).map(({ id }) => id),
  );
  const [modalName, setModalName] = useState(null);
  const visits = useComparedVisits(selectedIds);

  const visitIds = visits.map(({ id }) => id);
  const hasEnoughVisits = visits.length >= MIN_VISIT_COUNT;
  const closeModal = () => setModalName(null);
  const shareButton = (
    <IconButton
      icon="share"
      label="Share"
      onPress={() => setModalName("share")}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Compare"
          trailing={hasEnoughVisits ? shareButton : null}
        />
      }
      offlineMessage={null}
      actions={
        <Button
          label="Choose homes"
          icon="columns"
          variant="secondary"
          className="grow"
          onPress={() => setModalName("picker")}
        />
      }
    >
      {hasEnoughVisits ? (
        <ComparisonTable visits={visits} />
      ) : (
        <ScrollContent className="grow px-gutter">
          <EmptyState
            icon="columns"
            title="It takes two to compare"
            message="Choose two or three of your visits to see them side by side."
          />
        </ScrollContent>
      )}
      {modalName === "picker" ? (
        <VisitPickerModal
          visits={allVisits}
          selectedIds={visitIds}
          minCount={MIN_VISIT_COUNT}
          maxCount={MAX_VISIT_COUNT}
          onChange={setSelectedIds}
          onClose={closeModal}
        />
      ) : null}
      {modalName === "share" ? (
        <ShareModal
          target={{ kind: "shortlist", visitIds }}
          onClose={closeModal}
        />
      ) : null}
    </Screen>
  );
};

export default VisitComparisonScreen;

import { useState } from "react";

import ComparisonTable from "../../components/comparison/ComparisonTable";
import Button from "../../components/controls/Button";
import IconButton from "../../components/controls/IconButton";
import EmptyState from "../../components/feedback/EmptyState";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import StackHeader from "../../components/layout/StackHeader";
import { useOpenMapAction } from "../../hooks/useOpenMapAction";
import { useComparedVisits } from "../../hooks/visits/useComparedVisits";
import { useVisits } from "../../hooks/visits/useVisits";
import ShareModal from "../../modals/sharing/ShareModal";
import VisitPickerModal from "../../modals/visits/VisitPickerModal";
import { listIds } from "../../utils/lists";

const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 3;

const VisitComparisonScreen = () => {
  const allVisits = useVisits();
  const [selectedIds, setSelectedIds] = useState(() =>
    listIds(allVisits.slice(0, MAX_COLUMN_COUNT)),
  );
  const [modalName, setModalName] = useState(null);
  const visits = useComparedVisits(selectedIds);
  const openMapAction = useOpenMapAction();

  const visitIds = listIds(visits);
  const canChoose = allVisits.length >= MIN_COLUMN_COUNT;
  const hasEnoughVisits = visits.length >= MIN_COLUMN_COUNT;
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
        canChoose ? (
          <Button
            label="Choose homes"
            icon="columns"
            variant={hasEnoughVisits ? "secondary" : "primary"}
            className="grow"
            onPress={() => setModalName("picker")}
          />
        ) : null
      }
    >
      {hasEnoughVisits ? (
        <ComparisonTable visits={visits} />
      ) : (
        <ScrollContent className="grow px-gutter">
          <EmptyState
            icon="columns"
            title="It takes two to compare"
            message={
              canChoose
                ? "Choose two or three of your visits to see them side by side."
                : "Once you have two visits, you can see them side by side."
            }
            action={canChoose ? null : openMapAction}
          />
        </ScrollContent>
      )}
      {modalName === "picker" ? (
        <VisitPickerModal
          visits={allVisits}
          selectedIds={visitIds}
          minCount={MIN_COLUMN_COUNT}
          maxCount={MAX_COLUMN_COUNT}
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

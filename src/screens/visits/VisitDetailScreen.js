import { useState } from "react";

import Button from "../../components/controls/Button";
import ChipGroup from "../../components/controls/ChipGroup";
import IconButton from "../../components/controls/IconButton";
import HeroScreen from "../../components/layout/HeroScreen";
import Section from "../../components/layout/Section";
import AskAgentNotice from "../../components/requests/AskAgentNotice";
import DirectionsButton from "../../components/visitDetail/DirectionsButton";
import VisitAlerts from "../../components/visitDetail/VisitAlerts";
import VisitHeading from "../../components/visitDetail/VisitHeading";
import VisitLinks from "../../components/visitDetail/VisitLinks";
import VisitPhotoHeader from "../../components/visitDetail/VisitPhotoHeader";
import VisitScoreSection from "../../components/visitDetail/VisitScoreSection";
import ListingAttributeSummary from "../../components/visits/ListingAttributeSummary";
import MissingContent from "../../components/visits/MissingContent";
import NoteSection from "../../components/visits/NoteSection";
import VisitStatusChips from "../../components/visits/VisitStatusChips";
import { useVisit, useVisitActions } from "../../hooks/visits/useVisits";
import ShareModal from "../../modals/sharing/ShareModal";
import DeleteVisitModal from "../../modals/visits/DeleteVisitModal";
import { formatStreetLine } from "../../utils/addresses";
import { showErrorToast } from "../../utils/toast";

const VisitDetailScreen = ({ navigation, route }) => {
  const { visitId } = route.params;
  const visit = useVisit(visitId);
  const { updateVisit, retrySync } = useVisitActions();
  const [modalName, setModalName] = useState(null);
  if (!visit) return <MissingContent message="This visit was deleted." />;

  const closeModal = () => setModalName(null);
  const openEditor = () => navigation.navigate("VisitEditor", { visitId });

  return (
    <HeroScreen
      title={formatStreetLine(visit.property)}
      hero={<VisitPhotoHeader visit={visit} onAddPress={openEditor} />}
      isHeroPhoto={visit.photos.length > 0}
      trailing={
        <IconButton
          isFloating
          icon="share"
          label="Share"
          onPress={() => setModalName("share")}
        />
      }
      actions={
        <>
          <DirectionsButton property={visit.property} />
          <Button
            label="Edit visit"
            className="grow basis-32"
            onPress={openEditor}
          />
        </>
      }
      onRefresh={retrySync}
    >
      <VisitHeading visit={visit} />
      <VisitAlerts visit={visit} onDraftPress={openEditor} />
      <ListingAttributeSummary attributes={visit.listingAttributes} />
      <VisitScoreSection visit={visit} onScorePress={openEditor} />
      <NoteSection
        title="Notes"
        note={visit.note}
        emptyMessage="No notes yet. Add a few while you remember."
      />
      <Section title="Status">
        <ChipGroup label="Status">
          <VisitStatusChips
            status={visit.status}
            onChange={(status) =>
              updateVisit(visit, { status }).catch(showErrorToast)
            }
          />
        </ChipGroup>
      </Section>
      <AskAgentNotice property={visit.property} />
      <VisitLinks visit={visit} onDeletePress={() => setModalName("delete")} />
      {modalName === "share" ? (
        <ShareModal
          target={{ kind: "visit", id: visitId }}
          onClose={closeModal}
        />
      ) : null}
      {modalName === "delete" ? (
        <DeleteVisitModal
          visit={visit}
          onDeleted={() => navigation.goBack()}
          onClose={closeModal}
        />
      ) : null}
    </HeroScreen>
  );
};

export default VisitDetailScreen;

import { useState } from "react";

import Notice from "../../components/display/Notice";
import DisplayOptionSwitches from "../../components/sharing/DisplayOptionSwitches";
import PendingSyncNotice from "../../components/sharing/PendingSyncNotice";
import ShortlistPreview from "../../components/sharing/ShortlistPreview";
import {
  DEFAULT_DISPLAY_OPTIONS,
  MAX_SHORTLIST_SIZE,
  MIN_SHORTLIST_SIZE,
} from "../../constants/sharing";
import { useVisits } from "../../hooks/visits/useVisits";
import { suggestShortlistIds } from "../../utils/sharing";
import VisitPickerModal from "../visits/VisitPickerModal";

import ShareSheet from "./ShareSheet";

const ShortlistShareModal = ({ initialVisitIds, onClose }) => {
  const visits = useVisits();
  const [selectedIds, setSelectedIds] = useState(
    () => initialVisitIds ?? suggestShortlistIds(visits),
  );
  const [options, setOptions] = useState(DEFAULT_DISPLAY_OPTIONS);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectedVisits = visits.filter(({ id }) => selectedIds.includes(id));
  const visitIds = selectedVisits.map(({ id }) => id);
  const hasEnoughVisits = visitIds.length >= MIN_SHORTLIST_SIZE;
  const unsyncedVisit = selectedVisits.find(
    ({ syncState }) => syncState !== "synced",
  );
  const canShare = hasEnoughVisits && !unsyncedVisit;

  return (
    <>
      <ShareSheet
        linkRequest={{ targetType: "shortlist", visitIds, ...options }}
        canShare={canShare}
        onClose={onClose}
      >
        <ShortlistPreview
          visits={selectedVisits}
          onPress={() => setIsPickerOpen(true)}
        />
        {hasEnoughVisits ? null : (
          <Notice
            icon="info"
            tone="muted"
            message={`A shortlist needs at least ${MIN_SHORTLIST_SIZE} homes.`}
          />
        )}
        {unsyncedVisit ? <PendingSyncNotice visit={unsyncedVisit} /> : null}
        <DisplayOptionSwitches options={options} onChange={setOptions} />
      </ShareSheet>
      {isPickerOpen ? (
        <VisitPickerModal
          visits={visits}
          selectedIds={visitIds}
          minCount={MIN_SHORTLIST_SIZE}
          maxCount={MAX_SHORTLIST_SIZE}
          onChange={setSelectedIds}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </>
  );
};

export default ShortlistShareModal;

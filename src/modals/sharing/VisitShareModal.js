import { useState } from "react";

import VisitThumbnail from "../../components/photos/VisitThumbnail";
import DisplayOptionSwitches from "../../components/sharing/DisplayOptionSwitches";
import PendingSyncNotice from "../../components/sharing/PendingSyncNotice";
import SharePreview from "../../components/sharing/SharePreview";
import { DEFAULT_DISPLAY_OPTIONS } from "../../constants/sharing";
import { useVisit } from "../../hooks/visits/useVisits";
import { formatStreetLine } from "../../utils/addresses";
import { summarizeVisit } from "../../utils/sharing";

import ShareSheet from "./ShareSheet";

const VisitShareModal = ({ visitId, onClose }) => {
  const visit = useVisit(visitId);
  const [options, setOptions] = useState(DEFAULT_DISPLAY_OPTIONS);
  if (!visit) return null;

  const isSynced = visit.syncState === "synced";
  return (
    <ShareSheet
      linkRequest={{ targetType: "visit", targetId: visitId, ...options }}
      canShare={isSynced}
      onClose={onClose}
    >
      <SharePreview
        leading={<VisitThumbnail visit={visit} size={56} />}
        title={formatStreetLine(visit.property)}
        subtitle={summarizeVisit(visit)}
      />
      {isSynced ? null : <PendingSyncNotice visit={visit} />}
      <DisplayOptionSwitches options={options} onChange={setOptions} />
    </ShareSheet>
  );
};

export default VisitShareModal;

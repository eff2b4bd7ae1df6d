import { useState } from "react";
import { useStore } from "react-redux";

import IconButton from "../../components/controls/IconButton";
import { useAdapters } from "../../hooks/useServices";
import ActionMenuModal from "../../modals/ActionMenuModal";
import ShareModal from "../../modals/sharing/ShareModal";
import { selectVisits } from "../../redux/visitsSlice";
import { formatIsoDate } from "../../utils/dates";
import { showErrorToast } from "../../utils/toast";
import { formatVisitsCsv } from "../../utils/visits/visitCsv";

/** Offers My homes as a shortlist link or as a spreadsheet. */
const ShareVisitsButton = () => {
  const { fileSharing } = useAdapters();
  const store = useStore();
  const [modalName, setModalName] = useState(null);
  const closeModal = () => setModalName(null);

  const handleExport = async () => {
    const fileName = `my-homes-${formatIsoDate(new Date())}.csv`;
    const content = formatVisitsCsv(selectVisits(store.getState()));
    try {
      await fileSharing.shareCsvFile(fileName, content);
    } catch {
      showErrorToast({ code: "export_failed" });
    }
  };

  const actions = [
    {
      icon: "link",
      title: "Share a shortlist",
      subtitle: "One link to the homes you choose",
      onPress: () => setModalName("shortlist"),
    },
    {
      icon: "download",
      title: "Export as CSV",
      subtitle: "A spreadsheet of every visit, with notes",
      onPress: handleExport,
    },
  ];

  return (
    <>
      <IconButton
        isFloating
        icon="share"
        label="Share or export"
        onPress={() => setModalName("menu")}
      />
      {modalName === "menu" ? (
        <ActionMenuModal
          title="Share or export"
          actions={actions}
          onClose={closeModal}
        />
      ) : null}
      {modalName === "shortlist" ? (
        <ShareModal target={{ kind: "shortlist" }} onClose={closeModal} />
      ) : null}
    </>
  );
};

export default ShareVisitsButton;

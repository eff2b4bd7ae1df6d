import { useState } from "react";

import Sheet from "../../components/layout/Sheet";
import ExistingShareLinks from "../../components/sharing/ExistingShareLinks";
import ShareButtons from "../../components/sharing/ShareButtons";
import { SHARE_TARGETS } from "../../constants/sharing";

import RevokeLinkModal from "./RevokeLinkModal";

/** The frame of every share sheet. `linkRequest` is the body of POST /shares. */
const ShareSheet = ({ linkRequest, canShare = true, onClose, children }) => {
  const { targetType, targetId } = linkRequest;
  const [linkToRevoke, setLinkToRevoke] = useState(null);

  return (
    <>
      <Sheet
        title={SHARE_TARGETS[targetType].sheetTitle}
        subtitle="Anyone with the link can see it. No app needed."
        onClose={onClose}
      >
        {children}
        {/* The key clears "Copied" once the clipboard's link no longer matches the options. */}
        <ShareButtons
          key={JSON.stringify(linkRequest)}
          linkRequest={linkRequest}
          disabled={!canShare}
        />
        <ExistingShareLinks
          targetType={targetType}
          targetId={targetId}
          onRevoke={setLinkToRevoke}
        />
      </Sheet>
      {linkToRevoke ? (
        <RevokeLinkModal
          link={linkToRevoke}
          onClose={() => setLinkToRevoke(null)}
        />
      ) : null}
    </>
  );
};

export default ShareSheet;

import SharePreview from "../../components/sharing/SharePreview";
import ShareTargetIcon from "../../components/sharing/ShareTargetIcon";
import { SHARE_TARGETS } from "../../constants/sharing";

import ShareSheet from "./ShareSheet";
import ShortlistShareModal from "./ShortlistShareModal";
import VisitShareModal from "./VisitShareModal";

/**
 * The share sheet for `target`, a `{ kind, id, title }` whose `kind` is a key of SHARE_TARGETS. A
 * visit needs no `title`. A shortlist has neither, and may name its initial `visitIds`.
 */
const ShareModal = ({ target: { kind, id, title, visitIds }, onClose }) => {
  if (kind === "visit")
    return <VisitShareModal visitId={id} onClose={onClose} />;
  if (kind === "shortlist")
    return <ShortlistShareModal initialVisitIds={visitIds} onClose={onClose} />;

  return (
    <ShareSheet
      linkRequest={{ targetType: kind, targetId: id }}
      onClose={onClose}
    >
      <SharePreview
        leading={<ShareTargetIcon targetType={kind} />}
        title={title}
        subtitle={SHARE_TARGETS[kind].contents}
      />
    </ShareSheet>
  );
};

export default ShareModal;

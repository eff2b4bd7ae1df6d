import { useState } from "react";

import IconButton from "../../components/controls/IconButton";
import ConfirmationModal from "../../modals/ConfirmationModal";

const DiscardDraftButton = ({ onDiscard }) => {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-2"
        label="Discard draft"
        tone="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmationModal
          title="Discard this draft?"
          message="Anything you haven't published will be lost."
          confirmLabel="Discard"
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
};

export default DiscardDraftButton;

import { useState } from "react";

import Button from "../../components/controls/Button";
import { useCreateInvitation } from "../../hooks/partnership/usePartnership";
import AcceptInvitationModal from "../../modals/partnership/AcceptInvitationModal";
import InvitationCodeModal from "../../modals/partnership/InvitationCodeModal";

/** The action bar of a buyer who has no partner. */
const InvitationActions = ({ hasInvitation }) => {
  const creation = useCreateInvitation();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const [foundInvitation, setFoundInvitation] = useState(null);

  const handleFound = (invitation) => {
    setIsEnteringCode(false);
    setFoundInvitation(invitation);
  };

  return (
    <>
      <Button
        label="Enter a code"
        variant="secondary"
        className="grow basis-32"
        onPress={() => setIsEnteringCode(true)}
      />
      {hasInvitation ? null : (
        <Button
          label="Invite"
          className="grow basis-32"
          isLoading={creation.isPending}
          onPress={() => creation.mutate()}
        />
      )}
      {isEnteringCode ? (
        <InvitationCodeModal
          onFound={handleFound}
          onClose={() => setIsEnteringCode(false)}
        />
      ) : null}
      {foundInvitation ? (
        <AcceptInvitationModal
          {...foundInvitation}
          onClose={() => setFoundInvitation(null)}
        />
      ) : null}
    </>
  );
};

export default InvitationActions;

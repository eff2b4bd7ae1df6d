import { useApiMutation } from "../../hooks/useApiMutation";
import { useServices } from "../../hooks/useServices";
import { useUser } from "../../hooks/useUser";
import { useVisits } from "../../hooks/visits/useVisits";
import { formatCount } from "../../utils/text";
import ConfirmationModal from "../ConfirmationModal";

const getWarning = (user, visits) => {
  if (user.isAnonymous)
    return "A guest can't sign back in. Your reviews stay public as “Guest,” and you won't be able to edit or delete them. Create an account first to keep them.";
  const unsyncedVisits = visits.filter((visit) => visit.syncState !== "synced");
  if (unsyncedVisits.length === 0) return null;
  return `${formatCount(unsyncedVisits.length, "visit hasn't", "visits haven't")} synced yet. Your changes stay on this phone, and sync when you sign in here again.`;
};

const SignOutModal = ({ onClose }) => {
  const { session } = useServices();
  const signOut = useApiMutation({ mutationFn: session.signOut });
  const warning = getWarning(useUser(), useVisits());
  return (
    <ConfirmationModal
      title="Sign out?"
      message={
        warning ?? "Your homes and reviews will be here when you come back."
      }
      confirmLabel={warning ? "Sign out anyway" : "Yes, sign out"}
      isDestructive={warning !== null}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
};

export default SignOutModal;

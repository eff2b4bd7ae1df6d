import { useNavigation } from "@react-navigation/native";

import { getErrorMessage } from "../../utils/errors";
import ConfirmationModal from "../ConfirmationModal";

/** Explains `error`, a refusal at a daily limit for guests. The upgrade returns to the draft. */
const GuestLimitModal = ({ error, onClose }) => {
  const navigation = useNavigation();

  const handleConfirm = () => {
    onClose();
    navigation.navigate("CreateAccount");
  };

  return (
    <ConfirmationModal
      title="That's today's guest limit"
      message={getErrorMessage(error)}
      confirmLabel="Create account"
      isDestructive={false}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default GuestLimitModal;

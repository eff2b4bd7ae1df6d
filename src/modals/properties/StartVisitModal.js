import AddressFormModal from "./AddressFormModal";

// On a weak signal the editor opens after this long, and sync creates the property later.
const CREATION_TIMEOUT_MS = 4000;

/** Asks for the address at the phone's `position`. */
const StartVisitModal = ({ position, onSelect, onClose }) => (
  <AddressFormModal
    title="Which home are you at?"
    initialLocation={position}
    timeoutMs={CREATION_TIMEOUT_MS}
    getSubmitLabel={() => "Start visit"}
    onSelect={onSelect}
    onClose={onClose}
  />
);

export default StartVisitModal;

import AddressFormModal from "./AddressFormModal";

/** Corrects the address of a visit's `property`. */
const AddressCorrectionModal = ({ property, onSelect, onClose }) => (
  <AddressFormModal
    title="Correct the address"
    subtitle="Your notes, photos and scores stay with this visit."
    initialLocation={property}
    getSubmitLabel={() => "Use this address"}
    onSelect={onSelect}
    onClose={onClose}
  />
);

export default AddressCorrectionModal;

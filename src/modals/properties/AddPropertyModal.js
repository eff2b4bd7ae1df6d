import { formatStreetLine, isSameAddress } from "../../utils/addresses";

import AddressFormModal from "./AddressFormModal";

const getSubmitLabel = ({ values, duplicates }) => {
  const name = values.address.trim() ? formatStreetLine(values) : "this home";
  if (duplicates.some(({ property }) => isSameAddress(property, values)))
    return `Open ${name}`;
  return duplicates.length > 0 ? `No, add ${name}` : `Add ${name}`;
};

const AddPropertyModal = ({ location, onSelect, onClose }) => (
  <AddressFormModal
    title="Add home here"
    initialLocation={location}
    duplicateLabel="Yes, open it"
    getSubmitLabel={getSubmitLabel}
    onSelect={onSelect}
    onClose={onClose}
  />
);

export default AddPropertyModal;

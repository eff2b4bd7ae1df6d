import Button from "../../components/controls/Button";
import Sheet from "../../components/layout/Sheet";
import AddressFields from "../../components/properties/AddressFields";
import DuplicatePrompt from "../../components/properties/DuplicatePrompt";
import { useAddressForm } from "../../hooks/properties/useAddressForm";

/** Asks for an address near `initialLocation`, and gives `onSelect` a new or existing property. */
const AddressFormModal = ({
  title,
  subtitle,
  initialLocation,
  timeoutMs,
  duplicateLabel = "Yes, this one",
  getSubmitLabel,
  onSelect,
  onClose,
}) => {
  const form = useAddressForm({ initialLocation, timeoutMs, onSelect });

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <AddressFields form={form} />
      {form.duplicates.length > 0 ? (
        <DuplicatePrompt
          entries={form.duplicates}
          point={form.location}
          confirmLabel={duplicateLabel}
          onSelect={onSelect}
        />
      ) : null}
      <Button
        label={getSubmitLabel(form)}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </Sheet>
  );
};

export default AddressFormModal;

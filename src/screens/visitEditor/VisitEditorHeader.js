import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import IconButton from "../../components/controls/IconButton";
import StackHeader from "../../components/layout/StackHeader";
import ActionMenuModal from "../../modals/ActionMenuModal";
import AddressCorrectionModal from "../../modals/properties/AddressCorrectionModal";
import DiscardDraftModal from "../../modals/visits/DiscardDraftModal";
import { formatLocality, formatStreetLine } from "../../utils/addresses";

const VisitEditorHeader = ({ form }) => {
  const navigation = useNavigation();
  const property = useWatch({ control: form.control, name: "property" });
  const [modalName, setModalName] = useState(null);
  const closeModal = () => setModalName(null);
  const modeLabel = form.getValues("base") ? "Edit visit" : "New visit";

  const handleAddressSelect = (correctedProperty) => {
    closeModal();
    form.setValue("property", correctedProperty);
  };

  const handleDiscard = () => {
    closeModal();
    form.discardDraft();
    navigation.goBack();
  };

  const actions = [
    {
      icon: "map-pin",
      title: "Correct the address",
      onPress: () => setModalName("address"),
    },
    form.hasDraft && {
      icon: "trash-2",
      title: "Discard draft",
      tone: "danger",
      onPress: () => setModalName("discard"),
    },
  ].filter(Boolean);

  return (
    <>
      <StackHeader
        isModal
        title={formatStreetLine(property)}
        subtitle={form.hasDraft ? "Draft saved on this phone" : modeLabel}
        trailing={
          <IconButton
            icon="more-horizontal"
            label="More"
            onPress={() => setModalName("menu")}
          />
        }
      />
      {modalName === "menu" ? (
        <ActionMenuModal
          title={formatStreetLine(property)}
          subtitle={formatLocality(property)}
          actions={actions}
          onClose={closeModal}
        />
      ) : null}
      {modalName === "address" ? (
        <AddressCorrectionModal
          property={property}
          onSelect={handleAddressSelect}
          onClose={closeModal}
        />
      ) : null}
      {modalName === "discard" ? (
        <DiscardDraftModal
          draft={form.getValues()}
          onConfirm={handleDiscard}
          onClose={closeModal}
        />
      ) : null}
    </>
  );
};

export default VisitEditorHeader;

import { useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import Chip from "../../components/controls/Chip";
import ChipRow from "../../components/controls/ChipRow";
import ListingFields from "../../components/visitEditor/ListingFields";
import { VISIT_STATUSES } from "../../constants/visitStatuses";
import VisitDateModal from "../../modals/visits/VisitDateModal";
import VisitStatusModal from "../../modals/visits/VisitStatusModal";
import { formatListingSummary } from "../../utils/visits/listingAttributes";
import {
  listingFieldsSchema,
  parseValidListingFields,
} from "../../utils/visits/listingFields";
import { formatVisitDate } from "../../utils/visits/visitLabels";

/** The date, status and listing attributes of a visit, each behind one chip. */
const DetailsSection = ({ form }) => {
  const [visitedOn, status, listingFields] = useWatch({
    control: form.control,
    name: ["visitedOn", "status", "listingAttributes"],
  });
  const attributes = parseValidListingFields(listingFields);
  const listingSummary = formatListingSummary(attributes);
  // An invalid field blocks saving, so it is never collapsed.
  const hasInvalidField = !listingFieldsSchema.safeParse(listingFields).success;
  const [isExpanded, setIsExpanded] = useState(hasInvalidField);
  const [modalName, setModalName] = useState(null);
  const closeModal = () => setModalName(null);

  return (
    <View className="gap-2">
      <ChipRow className="-mx-gutter">
        <Chip
          icon="calendar"
          label={formatVisitDate(visitedOn)}
          onPress={() => setModalName("date")}
        />
        <Chip
          icon={VISIT_STATUSES[status].icon}
          label={VISIT_STATUSES[status].label}
          aria-label={`Status: ${VISIT_STATUSES[status].label}`}
          onPress={() => setModalName("status")}
        />
        <Chip
          icon={isExpanded ? "chevron-up" : "tag"}
          label={listingSummary || "Price and size"}
          aria-label={listingSummary || "Add price and size"}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded || hasInvalidField)}
        />
      </ChipRow>
      {isExpanded ? (
        <ListingFields form={form} attributes={attributes} />
      ) : null}
      {modalName === "date" ? (
        <VisitDateModal
          visitedOn={visitedOn}
          onChange={(date) => form.setValue("visitedOn", date)}
          onClose={closeModal}
        />
      ) : null}
      {modalName === "status" ? (
        <VisitStatusModal
          status={status}
          onChange={(newStatus) => form.setValue("status", newStatus)}
          onClose={closeModal}
        />
      ) : null}
    </View>
  );
};

export default DetailsSection;

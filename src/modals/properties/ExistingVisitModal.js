import { useNavigation } from "@react-navigation/native";

import { formatStreetLine } from "../../utils/addresses";
import { formatDate } from "../../utils/dates";
import { formatScore } from "../../utils/scores";
import { formatCount, joinDetails } from "../../utils/text";
import ActionMenuModal from "../ActionMenuModal";

const ExistingVisitModal = ({ entry: { property, visits }, onClose }) => {
  const navigation = useNavigation();

  const editActions = visits.map((visit) => ({
    icon: "edit-3",
    title: `Continue my ${formatDate(visit.visitedOn)} visit`,
    subtitle: joinDetails(
      formatScore(visit.computedScore),
      formatCount(visit.photos.length, "photo"),
    ),
    onPress: () => navigation.navigate("VisitEditor", { visitId: visit.id }),
  }));
  const createAction = {
    icon: "plus",
    title: "Record a new visit",
    onPress: () => navigation.navigate("VisitEditor", { property }),
  };

  return (
    <ActionMenuModal
      title="Already in My homes"
      subtitle={formatStreetLine(property)}
      actions={[...editActions, createAction]}
      onClose={onClose}
    />
  );
};

export default ExistingVisitModal;

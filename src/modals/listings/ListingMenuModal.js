import { useNavigation } from "@react-navigation/native";

import { CLAIM_RELEASE_TEXTS } from "../../constants/listings";
import { formatStreetLine } from "../../utils/addresses";
import { formatDate } from "../../utils/dates";
import ActionMenuModal from "../ActionMenuModal";

const ListingMenuModal = ({
  listing: { property, status, createdAt },
  onRelease,
  onClose,
}) => {
  const navigation = useNavigation();
  return (
    <ActionMenuModal
      title={formatStreetLine(property)}
      subtitle={`Claimed ${formatDate(createdAt)}`}
      actions={[
        {
          title: "See this home",
          icon: "home",
          onPress: () =>
            navigation.navigate("Property", { propertyId: property.id }),
        },
        {
          title: CLAIM_RELEASE_TEXTS[status].label,
          icon: "log-out",
          tone: "danger",
          onPress: onRelease,
        },
      ]}
      onClose={onClose}
    />
  );
};

export default ListingMenuModal;

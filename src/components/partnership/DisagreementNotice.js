import { formatStreetLine } from "../../utils/addresses";
import {
  findDisagreements,
  formatCategoryList,
} from "../../utils/visits/combinedRanking";
import Notice from "../display/Notice";

/** `isAddressShown` is for a screen that shows several properties. */
const DisagreementNotice = ({
  visit,
  partnerVisit,
  partnerName,
  isAddressShown = false,
}) => {
  const categories = findDisagreements(visit, partnerVisit);
  if (categories.length === 0) return null;

  const message = `You and ${partnerName} differ on ${formatCategoryList(categories)}`;
  return (
    <Notice
      icon="users"
      tone="rating"
      message={
        isAddressShown
          ? `${message} at ${formatStreetLine(visit.property)}`
          : message
      }
    />
  );
};

export default DisagreementNotice;

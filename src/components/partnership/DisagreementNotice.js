import { formatStreetLine } from "../../utils/addresses";
import {
  findDisagreements,
  formatCategoryList,
} from "../../utils/visits/combinedRanking";
import Notice from "../display/Notice";

const DisagreementNotice = ({ visit, partnerVisit, partnerName }) => {
  const categories = findDisagreements(visit, partnerVisit);
  if (categories.length === 0) return null;
  return (
    <Notice
      icon="users"
      tone="rating"
      message={`You and ${partnerName} differ on ${formatCategoryList(categories)} at ${formatStreetLine(visit.property)}`}
    />
  );
};

export default DisagreementNotice;

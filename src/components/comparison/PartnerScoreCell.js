import {
  describePersonScore,
  findDisagreements,
} from "../../utils/visits/combinedRanking";
import Typography from "../display/Typography";

/** The partner's score under the heading of `visit`, in amber where the two buyers disagree. */
const PartnerScoreCell = ({ visit, partnerVisit, partnerName }) => {
  const hasDisagreement = findDisagreements(visit, partnerVisit).length > 0;
  return (
    <Typography
      variant="caption"
      tone={hasDisagreement ? "rating" : "secondary"}
      weight={hasDisagreement ? "semibold" : "regular"}
      className="flex-1"
    >
      {describePersonScore(partnerName, partnerVisit)}
    </Typography>
  );
};

export default PartnerScoreCell;

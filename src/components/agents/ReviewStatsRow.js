import { useNavigation } from "@react-navigation/native";

import { formatStreetLine } from "../../utils/addresses";
import { formatDate } from "../../utils/dates";
import { formatNumber, joinDetails } from "../../utils/text";
import ListRow from "../controls/ListRow";
import Typography from "../display/Typography";

const ReviewStatsRow = ({ review }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      title={formatStreetLine(review.property)}
      subtitle={joinDetails(
        `Published ${formatDate(review.createdAt)}`,
        review.status === "hidden" && "Hidden",
      )}
      trailing={
        <Typography weight="semibold">
          {formatNumber(review.readCount)}
        </Typography>
      }
      hasDivider
      onPress={() =>
        navigation.navigate("ReviewDetail", { reviewId: review.id })
      }
    />
  );
};

export default ReviewStatsRow;

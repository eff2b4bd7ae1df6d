import { View } from "react-native";

import { formatScore } from "../../utils/scores";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

const PublicScoreBadge = ({ score }) => (
  <View
    accessible
    role="img"
    aria-label={`Scored ${formatScore(score)} of 5`}
    className="flex-row items-center gap-1 rounded-full bg-rating-subtle px-2.5 py-1"
  >
    <Icon name="star-filled" size={12} tone="rating" />
    <Typography variant="small" weight="semibold" tone="rating">
      {formatScore(score)}
    </Typography>
  </View>
);

export default PublicScoreBadge;

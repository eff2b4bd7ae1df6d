import { View } from "react-native";

import { SCORE_VALUES } from "../../constants/scores";
import { COLORS } from "../../constants/theme";
import Icon from "../display/Icon";

const StarRating = ({ score }) => (
  <View className="flex-row gap-0.5">
    {SCORE_VALUES.map((value) => (
      <Icon
        key={value}
        name="star-filled"
        size={14}
        color={
          value <= Math.round(score)
            ? COLORS.rating.DEFAULT
            : COLORS.stroke.DEFAULT
        }
      />
    ))}
  </View>
);

export default StarRating;

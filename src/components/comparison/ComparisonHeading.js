import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatStreetLine } from "../../utils/addresses";
import { formatScore } from "../../utils/scores";
import { getCoverPhoto } from "../../utils/visits/photos";
import Touchable from "../controls/Touchable";
import Typography from "../display/Typography";
import HouseDrawing from "../photos/HouseDrawing";
import PhotoImage from "../photos/PhotoImage";

/** The top of one visit's column. */
const ComparisonHeading = ({ visit }) => {
  const navigation = useNavigation();
  const photo = getCoverPhoto(visit);
  const isScored = visit.computedScore !== null;

  return (
    <Touchable
      className="flex-1"
      onPress={() => navigation.navigate("VisitDetail", { visitId: visit.id })}
    >
      <View className="h-24 overflow-hidden rounded-photo">
        {photo ? (
          <PhotoImage
            photo={photo}
            size="thumbnail"
            className="h-full w-full"
          />
        ) : (
          <HouseDrawing size={96} width="100%" />
        )}
      </View>
      <Typography
        variant="small"
        weight="semibold"
        numberOfLines={3}
        className="mt-2 grow"
      >
        {formatStreetLine(visit.property)}
      </Typography>
      <View className="min-h-7 justify-center">
        <Typography
          variant={isScored ? "subtitle" : "small"}
          tone={isScored ? "default" : "secondary"}
        >
          {formatScore(visit.computedScore)}
        </Typography>
      </View>
    </Touchable>
  );
};

export default ComparisonHeading;

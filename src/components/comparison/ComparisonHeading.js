import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatStreetLine } from "../../utils/addresses";
import { formatScore } from "../../utils/scores";
import {
  describePersonScore,
  findDisagreements,
} from "../../utils/visits/combinedRanking";
import { getCoverPhoto } from "../../utils/visits/photos";
import Touchable from "../controls/Touchable";
import Typography from "../display/Typography";
import HouseDrawing from "../photos/HouseDrawing";
import PhotoImage from "../photos/PhotoImage";

/** The top of one visit's column. `partnerVisit` is the partner's visit to the same property. */
const ComparisonHeading = ({ visit, partnerName, partnerVisit }) => {
  const navigation = useNavigation();
  const photo = getCoverPhoto(visit);
  const hasDisagreement = findDisagreements(visit, partnerVisit).length > 0;

  return (
    <Touchable
      className="flex-1"
      onPress={() => navigation.navigate("VisitDetail", { visitId: visit.id })}
    >
      <View className="h-24 items-center justify-end overflow-hidden rounded-photo bg-accent-subtle">
        {photo ? (
          <PhotoImage
            photo={photo}
            size="thumbnail"
            className="h-full w-full"
          />
        ) : (
          <HouseDrawing size={96} />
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
      <View className="min-h-7 flex-row flex-wrap items-baseline gap-x-1.5">
        <Typography
          variant={visit.computedScore ? "subtitle" : "small"}
          tone={visit.computedScore ? "default" : "secondary"}
        >
          {formatScore(visit.computedScore)}
        </Typography>
        <Typography
          variant="caption"
          tone={hasDisagreement ? "rating" : "secondary"}
          weight={hasDisagreement ? "semibold" : "regular"}
          className="shrink"
        >
          {describePersonScore(partnerName, partnerVisit)}
        </Typography>
      </View>
    </Touchable>
  );
};

export default ComparisonHeading;

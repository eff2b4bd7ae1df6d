import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatDate } from "../../utils/dates";
import { formatScore } from "../../utils/scores";
import { formatCount, joinDetails } from "../../utils/text";
import ListRow from "../controls/ListRow";
import Badge from "../display/Badge";
import Section from "../layout/Section";
import VisitThumbnail from "../photos/VisitThumbnail";

const OwnVisitSection = ({ visits }) => {
  const navigation = useNavigation();
  return (
    <Section
      title={visits.length > 1 ? "Your visits" : "Your visit"}
      detail="Not public"
    >
      <View className="-my-3">
        {visits.map((visit) => (
          <ListRow
            key={visit.id}
            leading={<VisitThumbnail visit={visit} size={52} />}
            title={formatDate(visit.visitedOn)}
            subtitle={joinDetails(
              `#${visit.rank} in My homes`,
              visit.photos.length > 0 &&
                formatCount(visit.photos.length, "photo"),
            )}
            trailing={
              <Badge
                tone="accent"
                icon="home"
                label={formatScore(visit.computedScore)}
              />
            }
            onPress={() =>
              navigation.navigate("VisitDetail", { visitId: visit.id })
            }
          />
        ))}
      </View>
    </Section>
  );
};

export default OwnVisitSection;

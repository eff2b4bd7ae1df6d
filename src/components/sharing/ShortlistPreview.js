import { View } from "react-native";

import { formatCount } from "../../utils/text";
import VisitThumbnail from "../photos/VisitThumbnail";

import SharePreview from "./SharePreview";

const MAX_THUMBNAIL_COUNT = 3;

const ShortlistPreview = ({ visits, onPress }) => (
  <SharePreview
    leading={
      <View className="flex-row pl-6">
        {visits.slice(0, MAX_THUMBNAIL_COUNT).map((visit) => (
          <View
            key={visit.id}
            className="-ml-6 rounded-photo bg-surface-subtle p-0.5"
          >
            <VisitThumbnail visit={visit} size={48} />
          </View>
        ))}
      </View>
    }
    title={formatCount(visits.length, "home")}
    subtitle="Choose homes"
    onPress={onPress}
  />
);

export default ShortlistPreview;

import { View } from "react-native";

import Typography from "../display/Typography";

import VisitThumbnail from "./VisitThumbnail";

const RankedThumbnail = ({ visit, rank, size, className }) => (
  <View className={className}>
    <VisitThumbnail visit={visit} size={size} />
    <View className="absolute left-1.5 top-1.5 h-6 min-w-6 items-center justify-center rounded-full bg-surface px-1.5">
      <Typography variant="caption" weight="bold" allowFontScaling={false}>
        {rank}
      </Typography>
    </View>
  </View>
);

export default RankedThumbnail;

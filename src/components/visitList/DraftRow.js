import { View } from "react-native";

import { formatStreetLine } from "../../utils/addresses";
import IconButton from "../controls/IconButton";
import ListRow from "../controls/ListRow";

const DraftRow = ({ draft, onPress, onDiscardPress }) => {
  const streetLine = formatStreetLine(draft.property);
  return (
    <View className="mx-gutter mb-2 flex-row items-center rounded-photo border border-dashed border-stroke-input pl-4 pr-1">
      <View className="flex-1">
        <ListRow
          icon="edit-3"
          title={streetLine}
          subtitle={`${draft.base ? "Unsaved changes" : "Draft"} · tap to finish`}
          hasChevron={false}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon="x"
        tone="secondary"
        label={`Discard the draft of ${streetLine}`}
        onPress={onDiscardPress}
      />
    </View>
  );
};

export default DraftRow;

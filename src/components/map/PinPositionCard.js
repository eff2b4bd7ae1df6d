import { View } from "react-native";

import { useBackButton } from "../../hooks/useBackButton";
import Button from "../controls/Button";
import Typography from "../display/Typography";
import Card from "../layout/Card";

const PinPositionCard = ({ address, hasMap, onConfirm, onCancel }) => {
  useBackButton(onCancel);

  return (
    <Card className="gap-1">
      <Typography role="heading" variant="heading" numberOfLines={2}>
        Where is {address || "the home"}?
      </Typography>
      <Typography variant="small" tone="secondary">
        {hasMap
          ? "Move the map until the pin is on the building."
          : "Without the map, it goes at your location or your last search."}
      </Typography>
      <View className="mt-3 flex-row flex-wrap gap-2.5">
        <Button
          label="Cancel"
          variant="secondary"
          className="grow"
          onPress={onCancel}
        />
        <Button label="Add home here" className="grow" onPress={onConfirm} />
      </View>
    </Card>
  );
};

export default PinPositionCard;

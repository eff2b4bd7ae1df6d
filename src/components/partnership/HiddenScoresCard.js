import { View } from "react-native";

import { useRevealPartnerScores } from "../../hooks/partnership/usePartnership";
import Button from "../controls/Button";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

const HiddenScoresCard = ({ propertyId, partnerName }) => {
  const reveal = useRevealPartnerScores();
  return (
    <View className="items-center gap-1 rounded-card bg-accent-subtle p-5">
      <Icon name="eye-off" size={28} tone="accent" />
      <Typography variant="heading" className="mt-1 max-w-full text-center">
        {`${partnerName}'s scores are covered`}
      </Typography>
      <Typography variant="small" tone="muted" className="mb-2 text-center">
        Score this home first, so your opinion stays your own.
      </Typography>
      <Button
        isCompact
        label="Look anyway"
        variant="secondary"
        isLoading={reveal.isPending}
        onPress={() => reveal.mutate(propertyId)}
      />
    </View>
  );
};

export default HiddenScoresCard;

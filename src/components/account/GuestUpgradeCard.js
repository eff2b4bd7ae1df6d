import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import Button from "../controls/Button";
import Badge from "../display/Badge";
import Typography from "../display/Typography";
import Card from "../layout/Card";

const GuestUpgradeCard = () => {
  const navigation = useNavigation();
  return (
    <Card className="gap-3">
      <Badge label="Browsing as a guest" icon="user" className="self-start" />
      <View className="gap-1">
        <Typography role="heading" variant="subtitle">
          Start your own notebook
        </Typography>
        <Typography tone="secondary">
          Record visits, ask agents and follow their reviews. Everything you
          wrote comes with you.
        </Typography>
      </View>
      <View className="mt-1 flex-row flex-wrap gap-2.5">
        <Button
          label="Create account"
          className="grow"
          onPress={() => navigation.navigate("CreateAccount")}
        />
        <Button
          label="Sign in"
          variant="secondary"
          className="grow"
          onPress={() => navigation.navigate("SignIn")}
        />
      </View>
    </Card>
  );
};

export default GuestUpgradeCard;

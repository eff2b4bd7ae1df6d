import { Image } from "expo-image";
import { View } from "react-native";

import logoImage from "../../../assets/logo.svg";
import { COLORS } from "../../constants/theme";
import Typography from "../display/Typography";

const WORDMARK_STYLE = { color: COLORS.accent.strong };

const WelcomeHeadline = ({ isCompact }) => {
  const logoSize = isCompact ? 28 : 36;
  return (
    <View className={isCompact ? "gap-2 pb-3 pt-4" : "gap-4 pb-5 pt-7"}>
      <View className="flex-row items-center gap-2.5">
        <Image
          source={logoImage}
          accessibilityLabel=""
          style={{ width: logoSize, height: logoSize }}
        />
        <Typography
          variant={isCompact ? "heading" : "subtitle"}
          weight="bold"
          style={WORDMARK_STYLE}
        >
          Porchnote
        </Typography>
      </View>
      <View className="gap-1.5">
        <Typography role="heading" variant={isCompact ? "subtitle" : "title"}>
          {"Remember every home.\nChoose the right one."}
        </Typography>
        <Typography variant={isCompact ? "small" : "body"} tone="secondary">
          Your notes, photos and scores, beside what agents and other buyers
          noticed.
        </Typography>
      </View>
    </View>
  );
};

export default WelcomeHeadline;

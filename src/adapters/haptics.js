import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

export default {
  playSelection: () => selectionAsync(),
  playImpact: () => impactAsync(ImpactFeedbackStyle.Medium),
};

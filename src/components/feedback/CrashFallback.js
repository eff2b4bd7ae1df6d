import { View } from "react-native";

import EmptyState from "./EmptyState";

/** Shown by the root error boundary. `resetErrorBoundary` remounts the screens, not the session. */
const CrashFallback = ({ resetErrorBoundary }) => (
  <View className="flex-1 bg-surface px-gutter">
    <EmptyState
      icon="tool"
      title="Something went wrong"
      message="Your visits and drafts are safe on this phone."
      action={{
        label: "Back to Porchnote",
        onPress: () => resetErrorBoundary(),
      }}
    />
  </View>
);

export default CrashFallback;

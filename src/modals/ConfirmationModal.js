import { View } from "react-native";

import Button from "../components/controls/Button";
import Typography from "../components/display/Typography";
import Sheet from "../components/layout/Sheet";

const ConfirmationModal = ({
  title,
  message,
  confirmLabel,
  isDestructive = true,
  isLoading = false,
  onConfirm,
  onClose,
  children,
}) => (
  <Sheet title={title} onClose={onClose}>
    <Typography tone="body">{message}</Typography>
    {children}
    <View className="mt-1 gap-2.5">
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </View>
  </Sheet>
);

export default ConfirmationModal;

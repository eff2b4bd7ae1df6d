import { clsx } from "clsx";
import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import Touchable from "../../components/controls/Touchable";
import Icon from "../../components/display/Icon";
import Typography from "../../components/display/Typography";
import FieldError from "../../components/forms/FieldError";
import { REGION_NAMES } from "../../constants/regions";
import RegionPickerModal from "../../modals/account/RegionPickerModal";

const RegionField = ({ control, name }) => {
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = REGION_NAMES[field.value] ?? "Choose a state";

  const handleSelect = (region) => {
    field.onChange(region);
    setIsPickerOpen(false);
  };

  return (
    <View className="gap-1.5">
      <Typography variant="small" weight="medium" tone="body" aria-hidden>
        State
      </Typography>
      <Touchable
        aria-label={`State: ${valueText}`}
        className={clsx(
          "flex-row items-center gap-2 rounded-input border px-3.5 py-3",
          fieldState.error ? "border-danger" : "border-stroke-input",
        )}
        onPress={() => setIsPickerOpen(true)}
      >
        <Typography
          tone={field.value ? "default" : "secondary"}
          className="flex-1"
        >
          {valueText}
        </Typography>
        <Icon name="chevron-down" tone="secondary" />
      </Touchable>
      <FieldError message={fieldState.error?.message} />
      {isPickerOpen ? (
        <RegionPickerModal
          value={field.value}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </View>
  );
};

export default RegionField;

import { View } from "react-native";

import Typography from "../display/Typography";
import FormTextField from "../forms/FormTextField";

import AddressSuggestions from "./AddressSuggestions";

/** The fields of a `useAddressForm`. */
const AddressFields = ({ form }) => (
  <View className="gap-1.5">
    <View className="flex-row gap-2.5">
      <FormTextField
        control={form.control}
        name="address"
        label="Address"
        placeholder={form.isLookingUp ? "Looking it up…" : "Number and street"}
        autoCapitalize="words"
        // Autofill would offer the user's own address.
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        className="flex-1"
      />
      <FormTextField
        control={form.control}
        name="unit"
        label="Unit"
        placeholder="Optional"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        className="w-24"
      />
    </View>
    <Typography variant="caption" tone="secondary">
      {form.locality || "City and ZIP are filled in for you."}
    </Typography>
    {form.suggestions.length > 0 ? <AddressSuggestions form={form} /> : null}
  </View>
);

export default AddressFields;

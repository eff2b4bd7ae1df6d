import { View } from "react-native";

import { computeDistanceMeters, METERS_PER_MILE } from "../../utils/geometry";
import Chip from "../controls/Chip";
import Typography from "../display/Typography";
import FormTextField from "../forms/FormTextField";

const MAX_SUGGESTION_COUNT = 4;

const formatSuggestion = (result, location) =>
  computeDistanceMeters(result, location) > METERS_PER_MILE
    ? `${result.address}, ${result.city}`
    : result.address;

/** The fields of a `useAddressForm`, and chips for other addresses that the user may mean. */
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
    <View className="flex-row flex-wrap gap-x-2">
      {form.suggestions.slice(0, MAX_SUGGESTION_COUNT).map((result, index) => (
        <Chip
          key={index}
          label={formatSuggestion(result, form.location)}
          onPress={() => form.applySuggestion(result)}
        />
      ))}
    </View>
  </View>
);

export default AddressFields;

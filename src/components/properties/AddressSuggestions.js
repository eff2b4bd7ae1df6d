import { View } from "react-native";

import { extractHouseNumber } from "../../utils/addresses";
import {
  computeDistanceMeters,
  METERS_PER_MILE,
} from "../../utils/map/geometry";
import Chip from "../controls/Chip";
import Typography from "../display/Typography";

const MAX_SUGGESTION_COUNT = 4;

const getStreetName = (address) =>
  address.slice(extractHouseNumber(address)?.length);

/** Shows only what sets `result` apart: its city if it is far, or its number on the same street. */
const formatSuggestion = (result, { location, values }) => {
  const { address, city } = result;
  if (computeDistanceMeters(result, location) > METERS_PER_MILE)
    return `${address}, ${city}`;
  const isOnSameStreet =
    address !== values.address &&
    getStreetName(address) === getStreetName(values.address);
  return isOnSameStreet ? extractHouseNumber(address) : address;
};

/** Chips for the other addresses that the user of a `useAddressForm` may mean. */
const AddressSuggestions = ({ form }) => (
  <View className="flex-row flex-wrap items-center gap-x-1.5">
    <Typography variant="small" tone="secondary" className="mr-1">
      Or
    </Typography>
    {form.suggestions.slice(0, MAX_SUGGESTION_COUNT).map((result, index) => (
      <Chip
        key={index}
        label={formatSuggestion(result, form)}
        aria-label={`Use ${result.address}, ${result.city}`}
        onPress={() => form.applySuggestion(result)}
      />
    ))}
  </View>
);

export default AddressSuggestions;

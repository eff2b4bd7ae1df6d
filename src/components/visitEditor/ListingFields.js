import { useFormState } from "react-hook-form";
import { Platform, View } from "react-native";

import { joinDetails } from "../../utils/text";
import {
  computePricePerSquareFoot,
  formatPrice,
} from "../../utils/visits/listingAttributes";
import FormTextField from "../forms/FormTextField";

// A price can end in "k" or "m", which the numeric keypads lack.
const PRICE_KEYBOARD_TYPE = Platform.select({
  ios: "numbers-and-punctuation",
  default: "default",
});

const describePrice = (attributes) => {
  const pricePerSquareFoot = computePricePerSquareFoot(attributes);
  return joinDetails(
    attributes.price && formatPrice(attributes.price),
    pricePerSquareFoot && `${formatPrice(pricePerSquareFoot)} per sq ft`,
  );
};

/** Validates when the user leaves the field, and on each keystroke while it has an error. */
const ListingField = ({ form, attribute, ...fieldProps }) => {
  const name = `listingAttributes.${attribute}`;
  const { errors } = useFormState({ control: form.control, name });
  const hasError = Boolean(errors.listingAttributes?.[attribute]);
  return (
    <FormTextField
      control={form.control}
      name={name}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      className="grow basis-2/5"
      onChangeText={(text) =>
        form.setValue(name, text, { shouldValidate: hasError })
      }
      onBlur={() => form.trigger(name)}
      {...fieldProps}
    />
  );
};

/** The optional attributes of a listing. `attributes` holds what has been read from them so far. */
const ListingFields = ({ form, attributes }) => (
  <View className="flex-row flex-wrap gap-3 rounded-photo bg-surface-subtle p-3">
    <ListingField
      form={form}
      attribute="price"
      label="Asking price"
      placeholder="Like 1.29m or 899k"
      keyboardType={PRICE_KEYBOARD_TYPE}
      hint={describePrice(attributes)}
      className="w-full"
    />
    <ListingField
      form={form}
      attribute="bedroomCount"
      label="Beds"
      inputMode="numeric"
    />
    <ListingField
      form={form}
      attribute="bathroomCount"
      label="Baths"
      inputMode="decimal"
    />
    <ListingField
      form={form}
      attribute="squareFeet"
      label="Square feet"
      inputMode="numeric"
    />
    <ListingField
      form={form}
      attribute="monthlyHoaDues"
      label="Monthly HOA"
      inputMode="decimal"
    />
    <ListingField
      form={form}
      attribute="url"
      label="Listing link"
      placeholder="Paste a link"
      inputMode="url"
      className="w-full"
    />
  </View>
);

export default ListingFields;

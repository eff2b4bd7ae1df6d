import { View } from "react-native";

import { formatNumber } from "../../utils/text";
import {
  computePricePerSquareFoot,
  formatPrice,
} from "../../utils/visits/listingAttributes";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

const ATTRIBUTES = [
  { key: "bedroomCount", label: "Beds", icon: "moon", format: formatNumber },
  {
    key: "bathroomCount",
    label: "Baths",
    icon: "droplet",
    format: formatNumber,
  },
  { key: "squareFeet", label: "Sq ft", icon: "maximize", format: formatNumber },
  {
    key: "monthlyHoaDues",
    label: "HOA / mo",
    icon: "repeat",
    format: formatPrice,
  },
];

const AttributeCell = ({ icon, label, value }) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    className="min-w-16 grow items-center px-1"
  >
    <Icon name={icon} tone="muted" />
    <Typography weight="bold" className="mt-1">
      {value}
    </Typography>
    <Typography variant="caption" tone="secondary">
      {label}
    </Typography>
  </View>
);

/** The asking price and a row of the attributes that are known. Renders nothing if none is. */
const ListingAttributeSummary = ({ attributes }) => {
  const pricePerSquareFoot = computePricePerSquareFoot(attributes);
  const knownAttributes = ATTRIBUTES.filter(
    ({ key }) => attributes[key] !== null,
  );
  if (attributes.price === null && knownAttributes.length === 0) return null;
  return (
    <View className="gap-3">
      {attributes.price === null ? null : (
        <View className="flex-row flex-wrap items-baseline gap-x-2.5">
          <Typography variant="subtitle">
            {formatPrice(attributes.price)}
          </Typography>
          <Typography variant="small" tone="secondary">
            {pricePerSquareFoot
              ? `${formatPrice(pricePerSquareFoot)} per sq ft`
              : "asking price"}
          </Typography>
        </View>
      )}
      {knownAttributes.length === 0 ? null : (
        <View className="flex-row flex-wrap gap-y-3 rounded-photo border border-stroke py-3">
          {knownAttributes.map(({ key, label, icon, format }) => (
            <AttributeCell
              key={key}
              icon={icon}
              label={label}
              value={format(attributes[key])}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default ListingAttributeSummary;

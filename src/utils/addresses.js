/** Returns "240 Central Ave #4". */
export const formatStreetLine = ({ address, unit }) =>
  unit ? `${address} #${unit}` : address;

/** Returns "San Francisco, CA 94117", without the parts that are unknown. */
export const formatLocality = ({ city, region, postcode }) => {
  const regionAndPostcode = [region, postcode].filter(Boolean).join(" ");
  return [city, regionAndPostcode].filter(Boolean).join(", ");
};

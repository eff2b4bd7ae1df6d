import { formatNumber, joinDetails } from "../text";

/** Returns "$1,290,000". */
export const formatPrice = (price) => `$${formatNumber(price)}`;

/** Returns "$1.29M" or "$899K". */
export const formatCompactPrice = (price) => {
  const thousands = Math.round(price / 1000);
  if (thousands >= 1000) return `$${Math.round(price / 10_000) / 100}M`;
  return price >= 10_000 ? `$${thousands}K` : formatPrice(price);
};

/** Returns whole dollars, or null without both a price and an area. */
export const computePricePerSquareFoot = ({ price, squareFeet }) =>
  price && squareFeet ? Math.round(price / squareFeet) : null;

const formatBedroomCount = (count) => (count === 0 ? "Studio" : `${count} bd`);

/** Returns "$1.29M · 3 bd · 2 ba", without the parts that are unknown. */
export const formatListingSummary = ({ price, bedroomCount, bathroomCount }) =>
  joinDetails(
    price !== null && formatCompactPrice(price),
    bedroomCount !== null && formatBedroomCount(bedroomCount),
    bathroomCount !== null && `${bathroomCount} ba`,
  );

import { formatLocality, formatStreetLine } from "../../utils/addresses";
import { joinDetails } from "../../utils/text";

import IconRow from "./IconRow";

const RESULT_TYPES = {
  address: { icon: "map-pin" },
  street: { icon: "corner-up-right", label: "Street" },
  city: { icon: "map", label: "City" },
  postcode: { icon: "hash", label: "ZIP code" },
};

const GeoResultRow = ({ result, isLoading, onPress }) => {
  const { icon, label } = RESULT_TYPES[result.resultType];
  const locality = formatLocality(result);
  return (
    <IconRow
      icon={icon}
      title={result.address ? formatStreetLine(result) : locality}
      subtitle={joinDetails(label, result.address && locality)}
      isLoading={isLoading}
      onPress={() => onPress(result)}
    />
  );
};

export default GeoResultRow;

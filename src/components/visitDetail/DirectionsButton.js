import { useAdapters } from "../../hooks/useServices";
import { formatFullAddress } from "../../utils/addresses";
import { showErrorToast } from "../../utils/toast";
import Button from "../controls/Button";

// A property added offline has no city yet, and its street name alone could be in any city.
const getDestination = (property) =>
  property.city
    ? formatFullAddress(property)
    : `${property.lat},${property.lng}`;

const DirectionsButton = ({ property }) => {
  const { directions } = useAdapters();

  const handlePress = async () => {
    try {
      await directions.openDirections(getDestination(property));
    } catch {
      showErrorToast({ code: "maps_unavailable" });
    }
  };

  return (
    <Button
      label="Directions"
      icon="navigation"
      variant="secondary"
      className="grow"
      onPress={handlePress}
    />
  );
};

export default DirectionsButton;

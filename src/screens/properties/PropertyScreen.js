import PropertyFallback from "../../components/properties/PropertyFallback";
import { useProperty } from "../../hooks/properties/useProperty";
import { useVisits } from "../../hooks/visits/useVisits";
import { buildEntry } from "../../utils/map/propertyEntries";

import PropertyDetails from "./PropertyDetails";

const PropertyScreen = ({ route }) => {
  const { propertyId } = route.params;
  const query = useProperty(propertyId);
  const visits = useVisits();
  // A visit's copy of the property shows at once, and without a connection.
  const property =
    query.data ??
    visits.find((visit) => visit.property.id === propertyId)?.property;

  if (!property) return <PropertyFallback query={query} />;
  return <PropertyDetails entry={buildEntry(property, visits)} />;
};

export default PropertyScreen;

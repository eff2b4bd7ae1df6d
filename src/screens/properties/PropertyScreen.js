import ErrorState from "../../components/feedback/ErrorState";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import StackHeader from "../../components/layout/StackHeader";
import PropertySkeleton from "../../components/properties/PropertySkeleton";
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

  if (property) return <PropertyDetails entry={buildEntry(property, visits)} />;
  if (!query.isError) return <PropertySkeleton />;
  return (
    <Screen header={<StackHeader />} offlineMessage={null}>
      <ScrollContent className="grow px-gutter">
        <ErrorState error={query.error} onRetry={() => query.refetch()} />
      </ScrollContent>
    </Screen>
  );
};

export default PropertyScreen;

import ErrorState from "../feedback/ErrorState";
import Screen from "../layout/Screen";
import ScrollContent from "../layout/ScrollContent";
import StackHeader from "../layout/StackHeader";

import PropertySkeleton from "./PropertySkeleton";

/** The whole screen while the `query` for a property's content is loading or has failed. */
const PropertyFallback = ({ query }) => {
  if (!query.isError) return <PropertySkeleton />;
  return (
    <Screen header={<StackHeader />} offlineMessage={null}>
      <ScrollContent className="grow px-gutter">
        <ErrorState error={query.error} onRetry={() => query.refetch()} />
      </ScrollContent>
    </Screen>
  );
};

export default PropertyFallback;

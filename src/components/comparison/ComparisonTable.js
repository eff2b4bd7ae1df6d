import { useState } from "react";
import { View } from "react-native";

import { usePartnership } from "../../hooks/partnership/usePartnership";
import { formatStreetLine } from "../../utils/addresses";
import {
  filterByProperty,
  selectRepresentativeVisit,
} from "../../utils/visits/combinedRanking";
import {
  buildComparisonRows,
  buildRoomRows,
} from "../../utils/visits/visitComparison";
import Typography from "../display/Typography";
import ScrollContent from "../layout/ScrollContent";
import DisagreementNotice from "../partnership/DisagreementNotice";

import ComparisonHeading from "./ComparisonHeading";
import ComparisonRow from "./ComparisonRow";
import PartnerScoreCell from "./PartnerScoreCell";
import RoomPhotoRow from "./RoomPhotoRow";

// The scroll offset at which the headings' addresses leave the screen.
const ADDRESS_OFFSET = 110;

const PinnedAddresses = ({ visits }) => (
  <View
    aria-hidden
    className="absolute inset-x-0 top-0 flex-row gap-2 border-b border-stroke bg-surface px-gutter py-2"
  >
    {visits.map(({ id, property }) => (
      <Typography
        key={id}
        variant="small"
        weight="semibold"
        numberOfLines={2}
        className="flex-1"
      >
        {formatStreetLine(property)}
      </Typography>
    ))}
  </View>
);

const ComparisonTable = ({ visits }) => {
  const { partner, partnerVisits = [] } = usePartnership().data ?? {};
  const [areAddressesPinned, setAreAddressesPinned] = useState(false);

  const columns = visits.map((visit) => ({
    visit,
    partnerName: partner?.firstName,
    partnerVisit: selectRepresentativeVisit(
      filterByProperty(partnerVisits, visit.property.id),
    ),
  }));
  const rows = buildComparisonRows(visits);
  const roomRows = buildRoomRows(visits);

  return (
    <View className="flex-1">
      <ScrollContent
        className="gap-2 px-gutter pt-2"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setAreAddressesPinned(nativeEvent.contentOffset.y > ADDRESS_OFFSET)
        }
      >
        <View className="flex-row gap-2">
          {visits.map((visit) => (
            <ComparisonHeading key={visit.id} visit={visit} />
          ))}
        </View>
        {columns.some(({ partnerVisit }) => partnerVisit) ? (
          <View className="-mt-2 mb-1 flex-row gap-2">
            {columns.map((column) => (
              <PartnerScoreCell key={column.visit.id} {...column} />
            ))}
          </View>
        ) : null}
        {columns.map((column) => (
          <DisagreementNotice
            key={column.visit.id}
            isAddressShown
            {...column}
          />
        ))}
        <View>
          {rows.map((row) => (
            <ComparisonRow key={row.label} row={row} visits={visits} />
          ))}
          {roomRows.map((row) => (
            <RoomPhotoRow key={row.label} row={row} visits={visits} />
          ))}
        </View>
        <Typography variant="caption" tone="secondary" className="pt-2">
          The best in each row is bold and green. Scores, prices and photos
          labeled with the same room appear here as you add them.
        </Typography>
      </ScrollContent>
      {areAddressesPinned ? <PinnedAddresses visits={visits} /> : null}
    </View>
  );
};

export default ComparisonTable;

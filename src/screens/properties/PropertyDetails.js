import { useState } from "react";
import { View } from "react-native";

import Button from "../../components/controls/Button";
import IconButton from "../../components/controls/IconButton";
import OfflineBanner from "../../components/feedback/OfflineBanner";
import HeroScreen from "../../components/layout/HeroScreen";
import OwnVisitSection from "../../components/properties/OwnVisitSection";
import PropertyHeading from "../../components/properties/PropertyHeading";
import PropertyHero from "../../components/properties/PropertyHero";
import PropertyReviewSection from "../../components/properties/PropertyReviewSection";
import AskAgentNotice from "../../components/requests/AskAgentNotice";
import WriteReviewButton from "../../components/reviews/WriteReviewButton";
import PublicScoreSummary from "../../components/scores/PublicScoreSummary";
import { usePropertyRefresh } from "../../hooks/properties/useProperty";
import { useVisitStart } from "../../hooks/properties/useVisitStart";
import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import ExistingVisitModal from "../../modals/properties/ExistingVisitModal";
import ShareModal from "../../modals/sharing/ShareModal";
import { formatStreetLine } from "../../utils/addresses";
import { isReviewed, isVisited } from "../../utils/map/propertyEntries";
import { formatNumber } from "../../utils/text";
import ClaimSection from "../listings/ClaimSection";

const describePublicRank = ({ publicRank }) =>
  publicRank?.propertyCount > 1 &&
  `#${formatNumber(publicRank.rank)} of ${formatNumber(publicRank.propertyCount)} reviewed nearby`;

const PropertyDetails = ({ entry }) => {
  const { property, visits } = entry;
  const isNarrowScreen = useIsNarrowScreen();
  const refreshProperty = usePropertyRefresh(property.id);
  const { startVisit, visitedEntry, clearVisitedEntry } = useVisitStart();
  const [isSharing, setIsSharing] = useState(false);

  return (
    <HeroScreen
      title={formatStreetLine(property)}
      hero={<PropertyHero entry={entry} />}
      isHeroPhoto={visits.some(({ photos }) => photos.length > 0)}
      trailing={
        <IconButton
          isFloating
          icon="share"
          label="Share"
          onPress={() => setIsSharing(true)}
        />
      }
      actions={
        <>
          <WriteReviewButton
            property={property}
            variant="secondary"
            isCompact={isNarrowScreen}
            className="grow"
          />
          <Button
            label="Record my visit"
            isCompact={isNarrowScreen}
            className="grow"
            onPress={() => startVisit(property)}
          />
        </>
      }
      onRefresh={refreshProperty}
    >
      <PropertyHeading
        property={property}
        detail={describePublicRank(property)}
      />
      <OfflineBanner />
      {isReviewed(entry) ? (
        <PublicScoreSummary
          avgScore={property.avgScore}
          reviewCount={property.reviewCount}
          categoryAverages={property.categoryAverages}
        />
      ) : null}
      {isVisited(entry) ? <OwnVisitSection visits={visits} /> : null}
      <View className="gap-3">
        <AskAgentNotice property={property} />
        <ClaimSection property={property} />
      </View>
      <PropertyReviewSection propertyId={property.id} />
      {visitedEntry ? (
        <ExistingVisitModal entry={visitedEntry} onClose={clearVisitedEntry} />
      ) : null}
      {isSharing ? (
        <ShareModal
          target={{
            kind: "property",
            id: property.id,
            title: formatStreetLine(property),
          }}
          onClose={() => setIsSharing(false)}
        />
      ) : null}
    </HeroScreen>
  );
};

export default PropertyDetails;

import OfflineBanner from "../../components/feedback/OfflineBanner";
import HeroScreen from "../../components/layout/HeroScreen";
import DisagreementNotice from "../../components/partnership/DisagreementNotice";
import HiddenScoresCard from "../../components/partnership/HiddenScoresCard";
import OwnVisitButton from "../../components/partnership/OwnVisitButton";
import PartnerScoreTable from "../../components/partnership/PartnerScoreTable";
import HeroPlaceholder from "../../components/photos/HeroPlaceholder";
import PhotoCarousel from "../../components/photos/PhotoCarousel";
import PropertyFallback from "../../components/properties/PropertyFallback";
import PropertyHeading from "../../components/properties/PropertyHeading";
import ListingAttributeSummary from "../../components/visits/ListingAttributeSummary";
import MissingContent from "../../components/visits/MissingContent";
import NoteSection from "../../components/visits/NoteSection";
import VisitStatusBadge from "../../components/visits/VisitStatusBadge";
import { usePartnership } from "../../hooks/partnership/usePartnership";
import { useVisits } from "../../hooks/visits/useVisits";
import { formatStreetLine } from "../../utils/addresses";
import {
  filterByProperty,
  selectRepresentativeVisit,
} from "../../utils/visits/combinedRanking";
import { listPhotos } from "../../utils/visits/photos";
import { describeVisitDate } from "../../utils/visits/visitLabels";

/** What the partner recorded about one property, beside the user's own scores. */
const PartnerVisitScreen = ({ navigation, route }) => {
  const { propertyId } = route.params;
  const ownVisits = filterByProperty(useVisits(), propertyId);
  const query = usePartnership();
  if (!query.data) return <PropertyFallback query={query} />;

  const partnerVisits = filterByProperty(query.data.partnerVisits, propertyId);
  if (partnerVisits.length === 0)
    return (
      <MissingContent message="This visit is no longer shared with you." />
    );

  const visit = selectRepresentativeVisit(ownVisits);
  const partnerVisit = selectRepresentativeVisit(partnerVisits);
  const partnerName = query.data.partner.firstName;
  const comparisonProps = { visit, partnerVisit, partnerName };
  const { property } = partnerVisit;
  const photos = listPhotos(partnerVisits);
  const hasPhotos = photos.length > 0;

  const openPhoto = ({ id }) =>
    navigation.navigate("PartnerPhotoViewer", { propertyId, photoId: id });

  return (
    <HeroScreen
      title={formatStreetLine(property)}
      hero={
        hasPhotos ? (
          <PhotoCarousel photos={photos} onPhotoPress={openPhoto} />
        ) : (
          <HeroPlaceholder />
        )
      }
      isHeroPhoto={hasPhotos}
      actions={<OwnVisitButton visit={visit} property={property} />}
      onRefresh={query.refetch}
    >
      <PropertyHeading property={property}>
        <VisitStatusBadge
          status={partnerVisit.status}
          ownerName={partnerName}
        />
      </PropertyHeading>
      <OfflineBanner />
      {partnerVisit.isScoreHidden ? (
        <HiddenScoresCard propertyId={propertyId} partnerName={partnerName} />
      ) : (
        <PartnerScoreTable {...comparisonProps} />
      )}
      <DisagreementNotice {...comparisonProps} />
      {partnerVisits.map(({ id, note, visitedOn, status }) => (
        <NoteSection
          key={id}
          title={`${partnerName}'s notes`}
          detail={describeVisitDate({ visitedOn, status })}
          note={note}
          emptyMessage="No notes yet."
        />
      ))}
      <ListingAttributeSummary attributes={partnerVisit.listingAttributes} />
    </HeroScreen>
  );
};

export default PartnerVisitScreen;

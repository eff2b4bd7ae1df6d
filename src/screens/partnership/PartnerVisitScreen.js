import { View } from "react-native";

import Button from "../../components/controls/Button";
import Typography from "../../components/display/Typography";
import HeroScreen from "../../components/layout/HeroScreen";
import Section from "../../components/layout/Section";
import DisagreementNotice from "../../components/partnership/DisagreementNotice";
import HiddenScoresCard from "../../components/partnership/HiddenScoresCard";
import PartnerScoreTable from "../../components/partnership/PartnerScoreTable";
import HouseDrawing from "../../components/photos/HouseDrawing";
import PhotoCarousel from "../../components/photos/PhotoCarousel";
import ListingAttributeSummary from "../../components/visits/ListingAttributeSummary";
import VisitStatusBadge from "../../components/visits/VisitStatusBadge";
import { usePartnership } from "../../hooks/partnership/usePartnership";
import { useVisits } from "../../hooks/visits/useVisits";
import { formatLocality, formatStreetLine } from "../../utils/addresses";
import {
  filterByProperty,
  selectRepresentativeVisit,
} from "../../utils/visits/combinedRanking";
import { describeVisitDate } from "../../utils/visits/visitLabels";
import MissingContent from "../../components/visits/MissingContent";

const PartnerPhotos = ({ photos }) =>
  photos.length > 0 ? (
    <PhotoCarousel photos={photos} height={280} />
  ) : (
    <View className="h-52 items-center justify-end bg-accent-subtle">
      <HouseDrawing size={140} />
    </View>
  );

const OwnVisitButton = ({ navigation, visit, property }) =>
  visit ? (
    <Button
      label="Open my visit"
      className="grow"
      onPress={() => navigation.navigate("VisitDetail", { visitId: visit.id })}
    />
  ) : (
    <Button
      label="Record my visit"
      className="grow"
      onPress={() => navigation.navigate("VisitEditor", { property })}
    />
  );

/** What the partner recorded about one property, beside the user's own scores. */
const PartnerVisitScreen = ({ navigation, route }) => {
  const { propertyId } = route.params;
  const visit = selectRepresentativeVisit(
    filterByProperty(useVisits(), propertyId),
  );
  const { data, refetch } = usePartnership();
  const partnerVisits = filterByProperty(data?.partnerVisits ?? [], propertyId);
  const partnerVisit = selectRepresentativeVisit(partnerVisits);
  if (!partnerVisit)
    return (
      <MissingContent message="This visit is no longer shared with you." />
    );

  const { property } = partnerVisit;
  const partnerName = data.partner.firstName;
  const photos = partnerVisits.flatMap((each) => each.photos);

  return (
    <HeroScreen
      title={formatStreetLine(property)}
      hero={<PartnerPhotos photos={photos} />}
      isHeroPhoto={photos.length > 0}
      actions={
        <OwnVisitButton
          navigation={navigation}
          visit={visit}
          property={property}
        />
      }
      onRefresh={refetch}
    >
      <View className="items-start gap-1">
        <Typography role="heading" variant="title" className="max-w-full">
          {formatStreetLine(property)}
        </Typography>
        <Typography variant="small" tone="secondary" className="mb-1">
          {formatLocality(property)}
        </Typography>
        <VisitStatusBadge status={partnerVisit.status} />
      </View>
      {partnerVisit.isScoreHidden ? (
        <HiddenScoresCard propertyId={propertyId} partnerName={partnerName} />
      ) : (
        <PartnerScoreTable
          visit={visit}
          partnerVisit={partnerVisit}
          partnerName={partnerName}
        />
      )}
      <DisagreementNotice
        visit={visit}
        partnerVisit={partnerVisit}
        partnerName={partnerName}
      />
      {partnerVisits.map((notedVisit) => (
        <Section
          key={notedVisit.id}
          title={`${partnerName}'s notes`}
          detail={describeVisitDate(notedVisit)}
        >
          <Typography selectable tone={notedVisit.note ? "body" : "secondary"}>
            {notedVisit.note || "No notes yet."}
          </Typography>
        </Section>
      ))}
      <ListingAttributeSummary attributes={partnerVisit.listingAttributes} />
    </HeroScreen>
  );
};

export default PartnerVisitScreen;

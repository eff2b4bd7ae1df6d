import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import Button from "../../components/controls/Button";
import Notice from "../../components/display/Notice";
import ClaimStatusNotice from "../../components/listings/ClaimStatusNotice";
import UnverifiedAgentNotice from "../../components/listings/UnverifiedAgentNotice";
import { usePropertyListing } from "../../hooks/listings/useListings";
import { useUser } from "../../hooks/useUser";
import ClaimListingModal from "../../modals/listings/ClaimListingModal";

const ClaimControls = ({ property, listingAgent, ownClaim }) => {
  const navigation = useNavigation();
  const { agentProfile } = useUser();
  const [isConfirming, setIsConfirming] = useState(false);

  if (!agentProfile.verified) return <UnverifiedAgentNotice />;
  if (ownClaim?.status === "pending")
    return <ClaimStatusNotice status="pending" />;
  if (ownClaim?.status === "approved") {
    return (
      <ClaimStatusNotice
        status="approved"
        onPress={() =>
          navigation.navigate("SellerReport", { propertyId: property.id })
        }
      />
    );
  }
  return (
    <>
      {ownClaim?.status === "rejected" ? (
        <ClaimStatusNotice status="rejected" />
      ) : null}
      <Button
        label="Claim as listing agent"
        icon="key"
        variant="secondary"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ClaimListingModal
          property={property}
          listingAgent={listingAgent}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
};

/** Names the listing agent of `property`, and lets an agent claim it. */
const ClaimSection = ({ property }) => {
  const navigation = useNavigation();
  const user = useUser();
  const { data: listing, isFetched } = usePropertyListing(property.id);
  const { listingAgent, ownClaim } = listing ?? {};
  const isListedByAnother =
    Boolean(listingAgent) && listingAgent.id !== user.id;

  if (!isFetched || !(isListedByAnother || user.agentProfile)) return null;
  return (
    <View className="gap-3">
      {isListedByAnother ? (
        <Notice
          icon="key"
          tone="muted"
          title={`Listed by ${listingAgent.displayName}`}
          message={listingAgent.brokerage}
          onPress={() =>
            navigation.navigate("AgentProfile", { agentId: listingAgent.id })
          }
        />
      ) : null}
      {user.agentProfile ? (
        <ClaimControls
          property={property}
          listingAgent={listingAgent}
          ownClaim={ownClaim}
        />
      ) : null}
    </View>
  );
};

export default ClaimSection;

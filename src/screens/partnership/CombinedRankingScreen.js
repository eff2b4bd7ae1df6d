import IconButton from "../../components/controls/IconButton";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import StackHeader from "../../components/layout/StackHeader";
import CombinedRankingEmptyState from "../../components/partnership/CombinedRankingEmptyState";
import CombinedRankingRow from "../../components/partnership/CombinedRankingRow";
import ThumbnailListSkeleton from "../../components/photos/ThumbnailListSkeleton";
import { usePartnership } from "../../hooks/partnership/usePartnership";
import { useVisits } from "../../hooks/visits/useVisits";
import { buildCombinedRanking } from "../../utils/visits/combinedRanking";

const CombinedRankingScreen = ({ navigation }) => {
  const visits = useVisits();
  const query = usePartnership();
  const partner = query.data?.partner;
  const entries = partner
    ? buildCombinedRanking(visits, query.data.partnerVisits)
    : [];

  const openPartnership = () => navigation.navigate("Partnership");

  return (
    <Screen
      header={
        <StackHeader
          title="Ours"
          subtitle={partner ? `Your average with ${partner.firstName}` : null}
          trailing={
            partner ? (
              <IconButton
                icon="users"
                label="Partner"
                onPress={openPartnership}
              />
            ) : null
          }
        />
      }
      offlineMessage={
        query.data ? "Offline. Showing the scores last loaded." : null
      }
    >
      <PagedList
        query={{ ...query, data: query.data && entries }}
        renderItem={(entry) => (
          <CombinedRankingRow entry={entry} partnerName={partner.firstName} />
        )}
        skeleton={<ThumbnailListSkeleton />}
        emptyState={
          <CombinedRankingEmptyState
            hasPartner={Boolean(partner)}
            onAddPartnerPress={openPartnership}
          />
        }
      />
    </Screen>
  );
};

export default CombinedRankingScreen;

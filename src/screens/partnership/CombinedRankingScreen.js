import IconButton from "../../components/controls/IconButton";
import EmptyState from "../../components/feedback/EmptyState";
import RowListSkeleton from "../../components/feedback/RowListSkeleton";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import StackHeader from "../../components/layout/StackHeader";
import CombinedRankingRow from "../../components/partnership/CombinedRankingRow";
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
  const emptyState = partner ? (
    <EmptyState
      icon="users"
      title="No homes yet"
      message="Visits that either of you records appear here."
      action={{
        label: "Open the map",
        onPress: () => navigation.popTo("Tabs", { screen: "Map" }),
      }}
    />
  ) : (
    <EmptyState
      icon="users"
      title="Buying with someone?"
      message="Link with your partner to rank homes by both your scores, and see where you differ."
      action={{ label: "Add a partner", onPress: openPartnership }}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Ours"
          subtitle={
            partner ? `You and ${partner.firstName}, by average score` : null
          }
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
    >
      <PagedList
        query={{ ...query, data: query.data && entries }}
        renderItem={(entry) => (
          <CombinedRankingRow entry={entry} partnerName={partner.firstName} />
        )}
        skeleton={<RowListSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
};

export default CombinedRankingScreen;

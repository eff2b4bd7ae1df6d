import IconButton from "../../components/controls/IconButton";
import AccountRequiredState from "../../components/feedback/AccountRequiredState";
import Screen from "../../components/layout/Screen";
import StackHeader from "../../components/layout/StackHeader";
import TabHeader from "../../components/layout/TabHeader";
import VisitFilterBar from "../../components/visitList/VisitFilterBar";
import VisitListChips from "../../components/visitList/VisitListChips";
import VisitListEmptyState from "../../components/visitList/VisitListEmptyState";
import { useUser } from "../../hooks/useUser";
import { useVisitFilter } from "../../hooks/visits/useVisitFilter";
import { useVisitRanking } from "../../hooks/visits/useVisitRanking";
import { formatCount, joinDetails } from "../../utils/text";

import DraftSection from "./DraftSection";
import RankedVisitList from "./RankedVisitList";
import ShareVisitsButton from "./ShareVisitsButton";

const TITLE = "My homes";

const describeList = (matchCount, visitCount) => {
  const total = formatCount(visitCount, "visit");
  return matchCount < visitCount
    ? `${matchCount} of ${total}`
    : joinDetails(total, visitCount > 1 && "drag to rank");
};

/** A tab for a buyer. An agent, who has no such tab, opens it from Account as "OwnVisitList". */
const VisitListScreen = ({ route }) => {
  const { isAnonymous } = useUser();
  const { visitCount, sortByScore } = useVisitRanking();
  const { filter, visitIds, updateFilter, openFilter, closeFilter } =
    useVisitFilter();
  const hasVisits = visitCount > 0;

  if (isAnonymous) {
    return (
      <Screen header={<TabHeader title={TITLE} />}>
        <AccountRequiredState
          icon="home"
          secondaryIcon="camera"
          title="Remember every home"
          message="An account keeps your notes, photos and scores private and backed up."
        />
      </Screen>
    );
  }

  const headerButtons = (
    <>
      <IconButton
        isFloating
        icon={filter ? "x" : "search"}
        label={filter ? "Close search" : "Search and filter"}
        onPress={filter ? closeFilter : openFilter}
      />
      <ShareVisitsButton />
    </>
  );

  return (
    <Screen
      header={
        <>
          {route.name === "OwnVisitList" ? <StackHeader /> : null}
          <TabHeader
            title={TITLE}
            subtitle={
              hasVisits ? describeList(visitIds.length, visitCount) : null
            }
            trailing={hasVisits ? headerButtons : null}
          />
        </>
      }
      offlineMessage="Offline. Your changes will sync when you reconnect."
    >
      {hasVisits && filter ? (
        <VisitFilterBar
          filter={filter}
          onChange={updateFilter}
          onClose={closeFilter}
        />
      ) : null}
      {hasVisits && !filter ? (
        <VisitListChips onSortPress={sortByScore} />
      ) : null}
      <RankedVisitList
        visitIds={visitIds}
        header={<DraftSection />}
        emptyState={
          <VisitListEmptyState
            hasVisits={hasVisits}
            onShowAllPress={closeFilter}
          />
        }
      />
    </Screen>
  );
};

export default VisitListScreen;

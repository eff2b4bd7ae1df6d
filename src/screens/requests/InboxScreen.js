import Chip from "../../components/controls/Chip";
import ChipRow from "../../components/controls/ChipRow";
import Screen from "../../components/layout/Screen";
import TabHeader from "../../components/layout/TabHeader";
import SentRequestList from "../../components/requests/SentRequestList";
import { useRequestCounts } from "../../hooks/requests/useRequests";
import { formatCount, joinDetails } from "../../utils/text";

import ReceivedRequestList from "./ReceivedRequestList";

// Requests are counted, not buyers: that number would show which requests share a sender.
const formatSubtitle = (openCount) =>
  openCount > 0
    ? `${formatCount(openCount, "question")} waiting for your opinion`
    : "Questions from anonymous buyers";

/** The param `filter` is "open", "answered" or "sent", which lists the agent's own questions. */
const InboxScreen = ({ navigation, route }) => {
  const selectedFilter = route.params?.filter ?? "open";
  const { openReceivedCount, unreadReplyCount } = useRequestCounts();
  const labelsByFilter = {
    open: "Open",
    answered: "Answered",
    sent: joinDetails(
      "You asked",
      unreadReplyCount > 0 && `${unreadReplyCount} new`,
    ),
  };

  return (
    <Screen
      header={
        <TabHeader title="Inbox" subtitle={formatSubtitle(openReceivedCount)} />
      }
    >
      <ChipRow>
        {Object.entries(labelsByFilter).map(([filter, label]) => (
          <Chip
            key={filter}
            label={label}
            isSelected={filter === selectedFilter}
            onPress={() => navigation.setParams({ filter })}
          />
        ))}
      </ChipRow>
      {selectedFilter === "sent" ? (
        <SentRequestList />
      ) : (
        <ReceivedRequestList key={selectedFilter} status={selectedFilter} />
      )}
    </Screen>
  );
};

export default InboxScreen;

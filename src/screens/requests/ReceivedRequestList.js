import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import PagedList from "../../components/layout/PagedList";
import AvailabilitySwitch from "../../components/requests/AvailabilitySwitch";
import EmptyInbox from "../../components/requests/EmptyInbox";
import ReceivedRequestCard from "../../components/requests/ReceivedRequestCard";
import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useReceivedRequests } from "../../hooks/requests/useRequests";
import { useScopeRefresh } from "../../hooks/useScopeRefresh";
import { useUser } from "../../hooks/useUser";
import DeclineRequestModal from "../../modals/requests/DeclineRequestModal";

/** The agent's requests whose `status` is "open" or "answered". */
const ReceivedRequestList = ({ status }) => {
  const navigation = useNavigation();
  const { verified } = useUser().agentProfile;
  const requestsQuery = useReceivedRequests(status);
  const refreshRequests = useScopeRefresh(QUERY_SCOPES.requests);
  const [requestToDecline, setRequestToDecline] = useState(null);

  return (
    <>
      <PagedList
        query={requestsQuery}
        onRefresh={refreshRequests}
        header={verified && status === "open" ? <AvailabilitySwitch /> : null}
        renderItem={(request) => (
          <ReceivedRequestCard
            request={request}
            onAnswer={() => navigation.navigate("RequestAnswer", { request })}
            onDecline={() => setRequestToDecline(request)}
          />
        )}
        emptyState={<EmptyInbox status={status} />}
      />
      {requestToDecline ? (
        <DeclineRequestModal
          request={requestToDecline}
          onClose={() => setRequestToDecline(null)}
        />
      ) : null}
    </>
  );
};

export default ReceivedRequestList;

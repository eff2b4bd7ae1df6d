import { useNavigation } from "@react-navigation/native";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useSentRequests } from "../../hooks/requests/useRequests";
import { useScopeRefresh } from "../../hooks/useScopeRefresh";
import EmptyState from "../feedback/EmptyState";
import PagedList from "../layout/PagedList";

import SentRequestCard from "./SentRequestCard";

const SentRequestList = () => {
  const navigation = useNavigation();
  const requestsQuery = useSentRequests();
  const refreshRequests = useScopeRefresh(QUERY_SCOPES.requests);

  return (
    <PagedList
      query={requestsQuery}
      onRefresh={refreshRequests}
      renderItem={(request) => <SentRequestCard request={request} />}
      emptyState={
        <EmptyState
          icon="message-circle"
          secondaryIcon="eye-off"
          title="No questions yet"
          message="Open a home you like and tap “Ask an agent.” They never see your name."
          action={{
            label: "Open the map",
            onPress: () => navigation.navigate("Map"),
          }}
        />
      }
    />
  );
};

export default SentRequestList;

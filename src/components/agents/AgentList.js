import EmptyState from "../feedback/EmptyState";
import RowListSkeleton from "../feedback/RowListSkeleton";
import PagedList from "../layout/PagedList";

import AgentRow from "./AgentRow";

/**
 * The agents of `query`, each beside `renderAction(agent)`. `emptyState` shows when there are none
 * and `searchText` is empty.
 */
const AgentList = ({ query, searchText, renderAction, emptyState }) => (
  <PagedList
    query={query}
    renderItem={(agent) => (
      <AgentRow agent={agent} action={renderAction(agent)} />
    )}
    skeleton={<RowListSkeleton />}
    keyboardDismissMode="on-drag"
    emptyState={
      searchText ? (
        <EmptyState
          icon="search"
          secondaryIcon="user"
          title="No agents found"
          message="Check the spelling, or try a brokerage, a state or a license number."
        />
      ) : (
        emptyState
      )
    }
  />
);

export default AgentList;

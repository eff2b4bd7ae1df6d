import EmptyState from "../feedback/EmptyState";

const NoMatchingAgentsState = () => (
  <EmptyState
    icon="search"
    secondaryIcon="user"
    title="No agents found"
    message="Check the spelling, or try a brokerage, a state or a license number."
  />
);

export default NoMatchingAgentsState;

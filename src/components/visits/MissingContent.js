import EmptyState from "../feedback/EmptyState";
import Screen from "../layout/Screen";
import StackHeader from "../layout/StackHeader";

/** Replaces a screen whose visit or photo was deleted, or is no longer shared. */
const MissingContent = ({ message }) => (
  <Screen header={<StackHeader />}>
    <EmptyState icon="trash-2" title="Nothing here" message={message} />
  </Screen>
);

export default MissingContent;

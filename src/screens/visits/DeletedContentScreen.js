import EmptyState from "../../components/feedback/EmptyState";
import Screen from "../../components/layout/Screen";
import StackHeader from "../../components/layout/StackHeader";

/** Replaces a screen whose visit, or last photo, was deleted while it was open. */
const DeletedContentScreen = ({ message }) => (
  <Screen header={<StackHeader />}>
    <EmptyState icon="trash-2" title="Nothing here" message={message} />
  </Screen>
);

export default DeletedContentScreen;

import Screen from "../../components/layout/Screen";
import TabHeader from "../../components/layout/TabHeader";

const RequestListScreen = () => (
  <Screen header={<TabHeader title="Requests" />} />
);

export default RequestListScreen;

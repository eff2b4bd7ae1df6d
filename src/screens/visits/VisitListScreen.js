import Screen from "../../components/layout/Screen";
import TabHeader from "../../components/layout/TabHeader";

const VisitListScreen = () => (
  <Screen header={<TabHeader title="My homes" />} />
);

export default VisitListScreen;

import Screen from "../../components/layout/Screen";
import TabHeader from "../../components/layout/TabHeader";

const MapScreen = () => <Screen header={<TabHeader title="Map" />} />;

export default MapScreen;

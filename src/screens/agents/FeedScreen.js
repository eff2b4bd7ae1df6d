import Screen from "../../components/layout/Screen";
import TabHeader from "../../components/layout/TabHeader";

const FeedScreen = () => <Screen header={<TabHeader title="Feed" />} />;

export default FeedScreen;

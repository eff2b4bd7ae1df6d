import Screen from "../../components/layout/Screen";
import TabHeader from "../../components/layout/TabHeader";

const InboxScreen = () => <Screen header={<TabHeader title="Inbox" />} />;

export default InboxScreen;

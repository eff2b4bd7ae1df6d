import Screen from "../../components/layout/Screen";
import TabHeader from "../../components/layout/TabHeader";

const AccountScreen = () => <Screen header={<TabHeader title="Account" />} />;

export default AccountScreen;

import Screen from "../../components/layout/Screen";
import TabHeader from "../../components/layout/TabHeader";

const ListingListScreen = () => (
  <Screen header={<TabHeader title="Listings" />} />
);

export default ListingListScreen;

import { View } from "react-native";

import ListRow from "../controls/ListRow";

/** Tells a buyer exactly what a partner sees. It lists the fields of the API's PartnerVisit. */
const PartnerAccessList = () => (
  <View className="rounded-card bg-surface-subtle px-4 py-1">
    <ListRow
      icon="eye"
      title="You see each other's visits"
      subtitle="Your name and every visit, past and future: address, date, notes, photos, scores, status, price and size."
    />
    <ListRow
      icon="eye-off"
      title="Scores start covered"
      subtitle="You see theirs for a home once you've scored it, or choose to look."
    />
    <ListRow
      icon="lock"
      title="The rest stays yours"
      subtitle="Only you can edit your visits. Second opinions are never shared. Either of you can unlink at any time."
    />
  </View>
);

export default PartnerAccessList;

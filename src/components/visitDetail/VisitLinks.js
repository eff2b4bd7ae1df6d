import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { openExternalLink } from "../../utils/externalLinks";
import ListRow from "../controls/ListRow";

const getHost = (url) => url.split(/[/?#]/)[2];

const VisitLinks = ({
  visit: { property, listingAttributes },
  onDeletePress,
}) => {
  const navigation = useNavigation();
  const { url } = listingAttributes;
  const hasPublicPage = property.id !== null;
  const openPublicPage = () =>
    navigation.navigate("Property", { propertyId: property.id });

  return (
    <View>
      <ListRow
        icon="star"
        title="See this home"
        subtitle={
          hasPublicPage
            ? "Its public score and reviews"
            : "Available once this visit has synced"
        }
        hasDivider
        onPress={hasPublicPage ? openPublicPage : undefined}
      />
      {url ? (
        <ListRow
          icon="external-link"
          title="Open the listing"
          subtitle={getHost(url)}
          hasDivider
          onPress={() => openExternalLink(url)}
        />
      ) : null}
      <ListRow
        icon="trash-2"
        title="Delete"
        tone="danger"
        hasChevron={false}
        onPress={onDeletePress}
      />
    </View>
  );
};

export default VisitLinks;

import { useNavigation } from "@react-navigation/native";

import ListRow from "../controls/ListRow";

import MenuSection from "./MenuSection";

const RouteRow = ({ route, params, ...rowProps }) => {
  const navigation = useNavigation();
  return (
    <ListRow {...rowProps} onPress={() => navigation.navigate(route, params)} />
  );
};

const ActivitySection = ({ user }) => (
  <MenuSection title="Your activity">
    {user.agentProfile ? (
      <>
        <RouteRow
          icon="user"
          title="My agent profile"
          route="AgentProfile"
          params={{ agentId: user.id }}
        />
        <RouteRow icon="bar-chart-2" title="Stats" route="AgentStats" />
      </>
    ) : null}
    {user.role === "agent" ? (
      <RouteRow icon="home" title="My homes" route="OwnVisitList" />
    ) : null}
    <RouteRow icon="star" title="My reviews" route="OwnReviewList" />
    {user.isAnonymous ? null : (
      <RouteRow icon="users" title="Partner" route="Partnership" />
    )}
    <RouteRow icon="link" title="Shared links" route="ShareLinkList" />
    <RouteRow icon="slash" title="Blocked authors" route="BlockedAuthorList" />
  </MenuSection>
);

export default ActivitySection;

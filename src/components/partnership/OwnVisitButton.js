import { useNavigation } from "@react-navigation/native";

import Button from "../controls/Button";

const getDestination = (visit, property) => {
  if (!visit)
    return {
      label: "Record my visit",
      route: "VisitEditor",
      params: { property },
    };
  const params = { visitId: visit.id };
  return visit.computedScore === null
    ? { label: "Score my visit", route: "VisitEditor", params }
    : { label: "Open my visit", route: "VisitDetail", params };
};

/** Leads to the user's own `visit` to `property`, or to a new one if `visit` is undefined. */
const OwnVisitButton = ({ visit, property }) => {
  const navigation = useNavigation();
  const { label, route, params } = getDestination(visit, property);
  return (
    <Button
      label={label}
      className="grow"
      onPress={() => navigation.navigate(route, params)}
    />
  );
};

export default OwnVisitButton;

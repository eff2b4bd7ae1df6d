import { useNavigation } from "@react-navigation/native";

import ScrollContent from "../layout/ScrollContent";

import EmptyState from "./EmptyState";

/** The body of a tab that is locked for guests: it explains the feature and offers an account. */
const AccountRequiredState = (emptyStateProps) => {
  const navigation = useNavigation();
  return (
    <ScrollContent className="grow px-gutter">
      <EmptyState
        {...emptyStateProps}
        action={{
          label: "Create account",
          onPress: () => navigation.navigate("CreateAccount"),
        }}
      />
    </ScrollContent>
  );
};

export default AccountRequiredState;

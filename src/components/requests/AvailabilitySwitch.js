import { View } from "react-native";

import { REGION_NAMES } from "../../constants/regions";
import { useUpdateAccount } from "../../hooks/account/useUpdateAccount";
import { useUser } from "../../hooks/useUser";
import SwitchRow from "../controls/SwitchRow";

const AvailabilitySwitch = () => {
  const { agentProfile } = useUser();
  const updateAccount = useUpdateAccount();
  // The switch moves at once, and moves back if the request fails.
  const { acceptsRequests } = updateAccount.isPending
    ? updateAccount.variables.agentProfile
    : agentProfile;

  return (
    <View className="mb-4 rounded-photo bg-surface-subtle px-4">
      <SwitchRow
        title="Available for requests"
        subtitle={
          acceptsRequests
            ? `For homes in ${REGION_NAMES[agentProfile.region]}`
            : "Buyers can't ask you"
        }
        value={acceptsRequests}
        disabled={updateAccount.isPending}
        onChange={(value) =>
          updateAccount.mutate({ agentProfile: { acceptsRequests: value } })
        }
      />
    </View>
  );
};

export default AvailabilitySwitch;

import { useNavigation } from "@react-navigation/native";

import Notice from "../display/Notice";

/** Says why a question cannot be sent: `openRequestId` is still open, or nobody is available. */
const CannotAskNotice = ({ openRequestId }) => {
  const navigation = useNavigation();
  return openRequestId ? (
    <Notice
      icon="clock"
      tone="rating"
      title="You already asked about this home"
      message="You can ask again once that request is answered or withdrawn."
      onPress={() =>
        navigation.navigate("RequestThread", { requestId: openRequestId })
      }
    />
  ) : (
    <Notice
      icon="user-x"
      tone="rating"
      title="No agents are available here yet"
      message="Write your question now and send it later. It stays on this phone."
    />
  );
};

export default CannotAskNotice;

import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatDate } from "../../utils/dates";
import { formatCount, joinDetails } from "../../utils/text";
import FollowButton from "../agents/FollowButton";
import Touchable from "../controls/Touchable";
import Badge from "../display/Badge";

import AuthorByline from "./AuthorByline";

// The byline takes a shared line's free width, so the button grows only on a line of its own.
const BYLINE_STYLE = { flexGrow: 1000 };

/** The author of `review`, beside the read count for that author or Follow for other readers. */
const ReviewAuthorRow = ({ review }) => {
  const navigation = useNavigation();
  const { agent } = review.author;
  const byline = (
    <AuthorByline
      author={review.author}
      detail={joinDetails(
        formatDate(review.createdAt),
        review.editedAt && "edited",
      )}
    />
  );

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-3">
      <View
        role="group"
        aria-label="Author"
        className="max-w-full basis-44"
        style={BYLINE_STYLE}
      >
        {agent ? (
          <Touchable
            onPress={() =>
              navigation.navigate("AgentProfile", { agentId: agent.id })
            }
          >
            {byline}
          </Touchable>
        ) : (
          byline
        )}
      </View>
      {review.isOwn ? (
        <Badge
          label={formatCount(review.readCount, "read")}
          icon="eye"
          tone="accent"
        />
      ) : null}
      {agent && !review.isOwn ? (
        <FollowButton
          agentId={agent.id}
          label="Follow author"
          className="grow"
        />
      ) : null}
    </View>
  );
};

export default ReviewAuthorRow;

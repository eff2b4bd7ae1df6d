import {
  useFollowAgent,
  useFollowedAgentIds,
  useUnfollowAgent,
} from "../../hooks/agents/useFollows";
import { useActionWithAccount } from "../../hooks/useActionWithAccount";
import { useUser } from "../../hooks/useUser";
import Button from "../controls/Button";

/** Follows or unfollows `agentId`. It renders nothing for the user's own id. */
const FollowButton = ({
  agentId,
  label = "Follow",
  variant = "secondary",
  isCompact = true,
  className,
}) => {
  const user = useUser();
  const { data: followedAgentIds = [] } = useFollowedAgentIds();
  const follow = useFollowAgent();
  const unfollow = useUnfollowAgent();
  const followWithAccount = useActionWithAccount(
    "follow agents",
    follow.mutate,
  );

  if (agentId === user.id) return null;

  const isFollowed = followedAgentIds.includes(agentId);
  const toggleFollow = isFollowed ? unfollow.mutate : followWithAccount;
  return (
    <Button
      label={isFollowed ? "Following" : label}
      variant={isFollowed ? "tinted" : variant}
      isCompact={isCompact}
      isLoading={follow.isPending || unfollow.isPending}
      className={className}
      onPress={() => toggleFollow(agentId)}
    />
  );
};

export default FollowButton;

import { View } from "react-native";

import { useShareLinks } from "../../hooks/sharing/useShareLinks";
import Button from "../controls/Button";
import Notice from "../display/Notice";

import ShareLinkRow from "./ShareLinkRow";

/** The user's live links to one target. Most targets have none, so loading draws nothing. */
const ExistingShareLinks = ({ targetType, targetId, onRevoke }) => {
  const query = useShareLinks({ targetType, targetId });

  if (query.isLoadingError && query.error.code !== "offline") {
    return (
      <Notice
        icon="alert-circle"
        tone="muted"
        message="Your earlier links didn't load. Tap to retry."
        onPress={() => query.refetch()}
      />
    );
  }
  if (!query.data?.length) return null;
  return (
    <View className="gap-3 border-t border-surface-muted pt-3">
      {query.data.map((link) => (
        <ShareLinkRow key={link.token} link={link} onRevoke={onRevoke} />
      ))}
      {query.hasNextPage ? (
        <Button
          label="Show older links"
          variant="text"
          isCompact
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      ) : null}
    </View>
  );
};

export default ExistingShareLinks;

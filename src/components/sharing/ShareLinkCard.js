import { View } from "react-native";

import { SHARE_TARGETS } from "../../constants/sharing";
import { useAdapters } from "../../hooks/useServices";
import { formatDate } from "../../utils/dates";
import { describeLinkContents, describeLinkExpiry } from "../../utils/sharing";
import { joinDetails } from "../../utils/text";
import { showToast } from "../../utils/toast";
import Button from "../controls/Button";
import ListRow from "../controls/ListRow";
import Badge from "../display/Badge";
import Card from "../layout/Card";

import ShareTargetIcon from "./ShareTargetIcon";

const ShareLinkCard = ({ link, onRevoke }) => {
  const { textSharing } = useAdapters();
  const contents = describeLinkContents(link);

  const handleCopy = async () => {
    await textSharing.copyText(link.url);
    showToast("Link copied");
  };

  return (
    <Card className="mb-4 py-1">
      <ListRow
        leading={<ShareTargetIcon targetType={link.targetType} />}
        title={link.title}
        subtitle={joinDetails(
          SHARE_TARGETS[link.targetType].label,
          formatDate(link.createdAt),
        )}
      />
      <View className="flex-row flex-wrap gap-1.5">
        <Badge icon="clock" label={describeLinkExpiry(link)} />
        {contents ? <Badge icon="eye" label={contents} /> : null}
      </View>
      <View className="mt-3 flex-row flex-wrap border-t border-surface-muted pt-1">
        <Button
          label="Copy link"
          aria-label={`Copy link to ${link.title}`}
          icon="copy"
          variant="text"
          isCompact
          className="grow basis-28"
          onPress={handleCopy}
        />
        <Button
          label="Revoke"
          aria-label={`Revoke link to ${link.title}`}
          icon="slash"
          variant="dangerText"
          isCompact
          className="grow basis-28"
          onPress={() => onRevoke(link)}
        />
      </View>
    </Card>
  );
};

export default ShareLinkCard;

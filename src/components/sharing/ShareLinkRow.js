import { View } from "react-native";

import { formatDate } from "../../utils/dates";
import { describeLinkContents, describeLinkExpiry } from "../../utils/sharing";
import Button from "../controls/Button";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

const ShareLinkRow = ({ link, onRevoke }) => {
  const contents = describeLinkContents(link);
  return (
    <View className="flex-row items-center gap-3">
      <Icon name="link" tone="secondary" />
      <View className="flex-1">
        <Typography variant="small" weight="semibold">
          Link from {formatDate(link.createdAt)}
        </Typography>
        <Typography variant="caption" tone="secondary">
          {describeLinkExpiry(link)}
        </Typography>
        {contents ? (
          <Typography variant="caption" tone="secondary">
            {contents}
          </Typography>
        ) : null}
      </View>
      <Button
        label="Revoke"
        variant="dangerText"
        isCompact
        className="-mr-4"
        onPress={() => onRevoke(link)}
      />
    </View>
  );
};

export default ShareLinkRow;

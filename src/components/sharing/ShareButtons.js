import { useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import { useDeliverShareLink } from "../../hooks/sharing/useShareLinks";
import { useAdapters } from "../../hooks/useServices";
import Button from "../controls/Button";

const COPIED_LABEL_DURATION_MS = 3000;

/** Copies or sends the link that `linkRequest`, the body of POST /shares, describes. */
const ShareButtons = ({ linkRequest, disabled }) => {
  const { textSharing } = useAdapters();
  const copyLink = useDeliverShareLink(textSharing.copyText);
  const sendLink = useDeliverShareLink(textSharing.shareText);
  const [isCopied, setIsCopied] = useState(false);
  const scheduleLabelReset = useDebouncedCallback(
    () => setIsCopied(false),
    COPIED_LABEL_DURATION_MS,
  );

  // The button confirms the copy, because a toast would cover the sheet's controls.
  const handleCopySuccess = () => {
    AccessibilityInfo.announceForAccessibility("Link copied");
    setIsCopied(true);
    scheduleLabelReset();
  };

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label={isCopied ? "Copied" : "Copy link"}
        icon={isCopied ? "check" : "copy"}
        variant="secondary"
        className="grow basis-32"
        disabled={disabled}
        isLoading={copyLink.isPending}
        onPress={() =>
          copyLink.mutate(linkRequest, { onSuccess: handleCopySuccess })
        }
      />
      <Button
        label="Send link"
        icon="share"
        className="grow basis-32"
        disabled={disabled}
        isLoading={sendLink.isPending}
        onPress={() => sendLink.mutate(linkRequest)}
      />
    </View>
  );
};

export default ShareButtons;

import { View } from "react-native";

import { useCancelInvitation } from "../../hooks/partnership/usePartnership";
import { useAdapters } from "../../hooks/useServices";
import { formatDate } from "../../utils/dates";
import { showToast } from "../../utils/toast";
import Button from "../controls/Button";
import Typography from "../display/Typography";
import Card from "../layout/Card";

const InvitationCard = ({ invitation }) => {
  const { textSharing } = useAdapters();
  const cancellation = useCancelInvitation();
  const code = `${invitation.code.slice(0, 4)}-${invitation.code.slice(4)}`;

  const handleCopy = async () => {
    await textSharing.copyText(code);
    showToast("Code copied");
  };

  const handleSend = () =>
    textSharing.shareText(
      `Let's rank homes together on Porchnote. Open Account, then Partner, and enter ${code}`,
    );

  return (
    <Card className="gap-1 pb-2">
      <Typography variant="small" tone="secondary" className="text-center">
        Your invitation code
      </Typography>
      <Typography
        selectable
        variant="title"
        tone="accent"
        className="text-center"
      >
        {code}
      </Typography>
      <Typography variant="small" tone="secondary" className="text-center">
        Works once, until {formatDate(invitation.expiresAt)}. Give it only to
        your partner.
      </Typography>
      <View className="mt-3 flex-row flex-wrap gap-2.5">
        <Button
          isCompact
          label="Copy"
          icon="copy"
          variant="secondary"
          className="grow basis-24"
          onPress={handleCopy}
        />
        <Button
          isCompact
          label="Send"
          icon="share"
          className="grow basis-24"
          onPress={handleSend}
        />
      </View>
      <Button
        isCompact
        label="Cancel invitation"
        variant="dangerText"
        isLoading={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
    </Card>
  );
};

export default InvitationCard;

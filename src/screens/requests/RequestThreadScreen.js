import { useState } from "react";

import CardListSkeleton from "../../components/feedback/CardListSkeleton";
import QueryContent from "../../components/feedback/QueryContent";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import StackHeader from "../../components/layout/StackHeader";
import RequestThread from "../../components/requests/RequestThread";
import RequestThreadActions from "../../components/requests/RequestThreadActions";
import { useMarkReplyRead } from "../../hooks/requests/useRequestMutations";
import { useSentRequest } from "../../hooks/requests/useRequests";
import WithdrawRequestModal from "../../modals/requests/WithdrawRequestModal";
import { showToast } from "../../utils/toast";

const RequestThreadScreen = ({ route, navigation }) => {
  const { requestId } = route.params;
  const requestQuery = useSentRequest(requestId);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  useMarkReplyRead(requestQuery.data);

  const handleWithdrawn = () => {
    showToast("Request withdrawn");
    navigation.goBack();
  };

  return (
    <Screen
      header={<StackHeader title="Second opinion" />}
      actions={
        requestQuery.data ? (
          <RequestThreadActions
            request={requestQuery.data}
            onWithdraw={() => setIsWithdrawing(true)}
          />
        ) : null
      }
    >
      <ScrollContent onRefresh={requestQuery.refetch}>
        <QueryContent
          query={requestQuery}
          skeleton={<CardListSkeleton cardCount={1} />}
        >
          {(request) => <RequestThread request={request} />}
        </QueryContent>
      </ScrollContent>
      {isWithdrawing ? (
        <WithdrawRequestModal
          requestId={requestId}
          onWithdrawn={handleWithdrawn}
          onClose={() => setIsWithdrawing(false)}
        />
      ) : null}
    </Screen>
  );
};

export default RequestThreadScreen;

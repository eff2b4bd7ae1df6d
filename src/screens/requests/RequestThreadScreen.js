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
import { getAvailableData } from "../../utils/queries";

const RequestThreadScreen = ({ navigation, route }) => {
  const { requestId } = route.params;
  const requestQuery = useSentRequest(requestId);
  const request = getAvailableData(requestQuery);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  useMarkReplyRead(request);

  return (
    <Screen
      header={<StackHeader title="Second opinion" />}
      actions={
        request ? (
          <RequestThreadActions
            request={request}
            onWithdraw={() => setIsWithdrawing(true)}
          />
        ) : null
      }
    >
      <ScrollContent
        className="grow gap-6 px-gutter pt-3"
        onRefresh={requestQuery.refetch}
      >
        <QueryContent
          query={requestQuery}
          skeleton={<CardListSkeleton cardCount={1} />}
        >
          {() => <RequestThread request={request} />}
        </QueryContent>
      </ScrollContent>
      {isWithdrawing ? (
        <WithdrawRequestModal
          requestId={requestId}
          onWithdrawn={() => navigation.goBack()}
          onClose={() => setIsWithdrawing(false)}
        />
      ) : null}
    </Screen>
  );
};

export default RequestThreadScreen;

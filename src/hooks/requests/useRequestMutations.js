import { useEffect, useEffectEvent } from "react";

import { QUERY_SCOPES } from "../../constants/queryScopes";
import { useApiMutation } from "../useApiMutation";
import { useServices } from "../useServices";

const useRequestMutation = (mutationFn) =>
  useApiMutation({ mutationFn, invalidatedScopes: [QUERY_SCOPES.requests] });

export const useCreateRequest = () =>
  useRequestMutation(useServices().api.createRequest);

export const useWithdrawRequest = () =>
  useRequestMutation(useServices().api.withdrawRequest);

export const useAnswerRequest = () =>
  useRequestMutation(useServices().api.answerRequest);

export const useDeclineRequest = () =>
  useRequestMutation(useServices().api.declineRequest);

/** Marks the reply to `request` as read, once it has loaded. */
export const useMarkReplyRead = (request) => {
  const { mutate } = useRequestMutation(useServices().api.markReplyRead);
  // A failure only leaves the badge on, which needs no message.
  const markRead = useEffectEvent((id) => mutate(id, { onError: undefined }));
  const unreadRequestId = request?.hasUnreadReply ? request.id : null;

  useEffect(() => {
    if (unreadRequestId) markRead(unreadRequestId);
  }, [unreadRequestId]);
};

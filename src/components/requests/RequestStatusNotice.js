import { REQUEST_LIFETIME_DAYS } from "../../constants/opinionRequests";
import { formatTimeLeft, getRecipientName } from "../../utils/opinionRequests";
import { joinDetails } from "../../utils/text";
import Notice from "../display/Notice";

const describeStatus = (request) => {
  const recipientName = getRecipientName(request);
  if (request.status === "expired") {
    return {
      icon: "slash",
      title: "Expired",
      message: `Nobody answered within ${REQUEST_LIFETIME_DAYS} days. You can ask again.`,
    };
  }
  if (request.status === "declined") {
    return {
      icon: "x-circle",
      title: "Declined",
      message: request.isDirect
        ? `${recipientName} passed on this one. Another agent may be able to help.`
        : "Every available agent passed on this one. You can reword it and ask again.",
    };
  }
  if (request.isDirect && !request.agent) {
    return {
      icon: "user-x",
      title: "This agent has left Porchnote",
      message: "Withdraw the request to ask someone else.",
    };
  }
  return {
    icon: "clock",
    title: "Waiting for an answer",
    message: joinDetails(recipientName, formatTimeLeft(request.createdAt)),
  };
};

/** Says why `request` has no answer. */
const RequestStatusNotice = ({ request }) => (
  <Notice tone="muted" {...describeStatus(request)} />
);

export default RequestStatusNotice;

import { formatElapsedTime } from "../../utils/dates";

import AnswerByline from "./AnswerByline";
import MessageBubble from "./MessageBubble";
import PrivacyNote from "./PrivacyNote";
import RequestPropertyRow from "./RequestPropertyRow";
import RequestStatusNotice from "./RequestStatusNotice";

const RequestThread = ({ request }) => (
  <>
    <RequestPropertyRow property={request.property} />
    <MessageBubble
      isOwn
      text={request.question}
      byline={
        <PrivacyNote>
          You, anonymously · {formatElapsedTime(request.createdAt)}
        </PrivacyNote>
      }
    />
    {request.answer ? (
      <MessageBubble
        text={request.answer}
        byline={<AnswerByline request={request} />}
      />
    ) : (
      <RequestStatusNotice request={request} />
    )}
  </>
);

export default RequestThread;

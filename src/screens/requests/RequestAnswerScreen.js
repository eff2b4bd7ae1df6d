import * as z from "zod";

import Button from "../../components/controls/Button";
import FormTextField from "../../components/forms/FormTextField";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import Section from "../../components/layout/Section";
import StackHeader from "../../components/layout/StackHeader";
import MessageBubble from "../../components/requests/MessageBubble";
import PrivacyNote from "../../components/requests/PrivacyNote";
import RequestPropertyRow from "../../components/requests/RequestPropertyRow";
import { MAX_REQUEST_TEXT_LENGTH } from "../../constants/opinionRequests";
import { useAnswerRequest } from "../../hooks/requests/useRequestMutations";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useDraftForm } from "../../hooks/useDraftForm";
import { formatTimeLeft } from "../../utils/opinionRequests";
import { showToast } from "../../utils/toast";
import { createTextSchema } from "../../utils/validation";

const ANSWER_SCHEMA = z.object({
  answer: createTextSchema({
    minLength: 1,
    maxLength: MAX_REQUEST_TEXT_LENGTH,
    tooShortMessage: "Write your answer first.",
  }),
});

const RequestAnswerScreen = ({ route }) => {
  const { request } = route.params;
  const closeScreen = useCloseScreen();
  const answerRequest = useAnswerRequest();

  const { control, submit, isSubmitting } = useDraftForm({
    draftKey: `requestAnswer/${request.id}`,
    schema: ANSWER_SCHEMA,
    defaultValues: { answer: "" },
    onSubmit: async ({ answer }) => {
      await answerRequest.mutateAsync({ requestId: request.id, answer });
      showToast("Answer sent");
      closeScreen();
    },
  });

  return (
    <Screen
      header={
        <StackHeader
          isModal
          title="Give your opinion"
          subtitle={formatTimeLeft(request.createdOn)}
        />
      }
      offlineMessage="Offline. Write now and send later."
      actions={
        <Button
          label="Send answer"
          className="grow"
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <ScrollContent>
        <RequestPropertyRow property={request.property} />
        <MessageBubble
          text={request.question}
          byline={<PrivacyNote>Anonymous buyer</PrivacyNote>}
        />
        <Section title="Your answer">
          <FormTextField
            control={control}
            name="answer"
            label="Your answer"
            placeholder="What would you tell your own client?"
            hint="You can answer once, and the buyer sees your name. Write about the home, never the people who live in or near it."
            isLabelHidden
            multiline
            inputClassName="min-h-44"
            characterLimit={MAX_REQUEST_TEXT_LENGTH}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
};

export default RequestAnswerScreen;

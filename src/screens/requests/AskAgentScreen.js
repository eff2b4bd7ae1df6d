import { useEffect } from "react";
import * as z from "zod";

import { AgentByline } from "../../api/generated/schemas";
import Button from "../../components/controls/Button";
import FormTextField from "../../components/forms/FormTextField";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import Section from "../../components/layout/Section";
import StackHeader from "../../components/layout/StackHeader";
import CannotAskNotice from "../../components/requests/CannotAskNotice";
import PrivacyNote from "../../components/requests/PrivacyNote";
import RecipientOptions from "../../components/requests/RecipientOptions";
import { MAX_REQUEST_TEXT_LENGTH } from "../../constants/opinionRequests";
import { useCreateRequest } from "../../hooks/requests/useRequestMutations";
import { useRequestOptions } from "../../hooks/requests/useRequests";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useUser } from "../../hooks/useUser";
import { formatStreetLine } from "../../utils/addresses";
import { showToast } from "../../utils/toast";
import { createTextSchema } from "../../utils/validation";

const QUESTION_SCHEMA = z.object({
  agent: AgentByline.nullable(),
  question: createTextSchema({
    minLength: 1,
    maxLength: MAX_REQUEST_TEXT_LENGTH,
    tooShortMessage: "Write your question first.",
  }),
});

const getSentRequestsTab = (role) =>
  role === "agent"
    ? { screen: "Inbox", params: { filter: "sent" } }
    : { screen: "RequestList" };

// Until `options` load, sending stays possible: the server checks the same rules.
const canAsk = (options) =>
  !options || (options.hasAvailableAgent && !options.openRequestId);

/** The optional param `question` fills the form. AgentPicker returns its result as `agent`. */
const AskAgentScreen = ({ navigation, route }) => {
  const { property, question = "", agent: pickedAgent } = route.params;
  const { role } = useUser();
  const { data: options } = useRequestOptions(property.id);
  const createRequest = useCreateRequest();
  const isBlocked = !canAsk(options) && !createRequest.isSuccess;

  const { control, setValue, submit, isSubmitting } = useDraftForm({
    draftKey: `question/${property.id}`,
    schema: QUESTION_SCHEMA,
    defaultValues: { agent: null, question },
    onSubmit: async (values) => {
      await createRequest.mutateAsync({
        propertyId: property.id,
        agentId: values.agent?.id ?? null,
        question: values.question,
      });
      showToast("Question sent without your name");
      if (navigation.isFocused())
        navigation.popTo("Tabs", getSentRequestsTab(role));
    },
  });

  useEffect(() => {
    if (!pickedAgent) return;
    setValue("agent", pickedAgent);
    // Cleared so that picking the same agent again is a change.
    navigation.setParams({ agent: undefined });
  }, [pickedAgent, setValue, navigation]);

  return (
    <Screen
      header={
        <StackHeader
          isModal
          title="Ask an agent"
          subtitle={formatStreetLine(property)}
        />
      }
      offlineMessage="Offline. Write now and send later."
      actions={
        <Button
          label="Send question"
          className="grow"
          disabled={isBlocked}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <ScrollContent>
        {isBlocked ? (
          <CannotAskNotice openRequestId={options.openRequestId} />
        ) : null}
        <Section title="Who should answer?">
          <RecipientOptions control={control} property={property} />
        </Section>
        <Section title="Your question">
          <FormTextField
            control={control}
            name="question"
            label="Your question"
            placeholder="What would you check before making an offer?"
            isLabelHidden
            multiline
            characterLimit={MAX_REQUEST_TEXT_LENGTH}
          />
          <PrivacyNote>
            The agent sees the address and your question, never your name. Leave
            out anything that identifies you.
          </PrivacyNote>
        </Section>
      </ScrollContent>
    </Screen>
  );
};

export default AskAgentScreen;

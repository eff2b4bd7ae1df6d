import * as z from "zod";

import Button from "../../components/controls/Button";
import FormTextField from "../../components/forms/FormTextField";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import Section from "../../components/layout/Section";
import StackHeader from "../../components/layout/StackHeader";
import ConcernQuote from "../../components/listings/ConcernQuote";
import { MAX_CONCERN_ANSWER_LENGTH } from "../../constants/reviews";
import { useAnswerConcern } from "../../hooks/listings/useListings";
import { useDraftForm } from "../../hooks/useDraftForm";
import { formatStreetLine } from "../../utils/addresses";
import { joinDetails } from "../../utils/text";
import { createTextSchema } from "../../utils/validation";

const ANSWER_SCHEMA = z.object({
  answer: createTextSchema({
    minLength: 1,
    maxLength: MAX_CONCERN_ANSWER_LENGTH,
    tooShortMessage: "Write your answer first.",
  }),
});

const ConcernAnswerForm = ({ concern, remainingCount, onSaved, onSkip }) => {
  const answerConcern = useAnswerConcern();
  const form = useDraftForm({
    draftKey: `concernAnswer/${concern.id}`,
    schema: ANSWER_SCHEMA,
    defaultValues: { answer: concern.answer ?? "" },
    onSubmit: async ({ answer }) => {
      await answerConcern.mutateAsync({ concernId: concern.id, answer });
      onSaved();
    },
  });
  const subtitle = joinDetails(
    form.hasDraft ? "Draft saved" : "Listing agent answer",
    remainingCount > 0 && `${remainingCount} more`,
  );

  return (
    <Screen
      header={
        <StackHeader
          isModal
          title={formatStreetLine(concern.property)}
          subtitle={subtitle}
        />
      }
      offlineMessage="Offline. Write now and post later."
      actions={
        <>
          {remainingCount > 0 ? (
            <Button
              label="Skip"
              variant="secondary"
              disabled={form.isSubmitting}
              className="grow basis-20"
              onPress={onSkip}
            />
          ) : null}
          <Button
            label={concern.answer ? "Save answer" : "Post answer"}
            isLoading={form.isSubmitting}
            className="grow basis-40"
            onPress={form.submit}
          />
        </>
      }
    >
      <ScrollContent>
        <ConcernQuote concern={concern} />
        <Section title="Your answer">
          <FormTextField
            control={form.control}
            name="answer"
            label="Your answer"
            isLabelHidden
            multiline
            placeholder="Facts help most: dates, permits, quotes, and what the sellers will do."
            hint="Everyone who reads the review sees this, with your name."
            characterLimit={MAX_CONCERN_ANSWER_LENGTH}
            inputClassName="min-h-44"
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
};

export default ConcernAnswerForm;

import { MAX_BODY_LENGTH, MAX_ITEM_COUNT } from "../../constants/reviews";
import Notice from "../display/Notice";
import FormTextField from "../forms/FormTextField";
import Section from "../layout/Section";
import ScoreFields from "../scores/ScoreFields";

import ItemListField from "./ItemListField";

// Fair Housing: every prompt asks about the building, never about the people who live nearby.
const ReviewFields = ({ control, answeredConcerns }) => (
  <>
    <Section title="Scores" detail="1 is poor, 5 is excellent">
      <ScoreFields control={control} />
    </Section>
    <Section title="Your review">
      <FormTextField
        control={control}
        name="body"
        label="Your review"
        isLabelHidden
        multiline
        placeholder="What did you notice about the building that the listing photos don't show?"
        hint="Write about the home, never the people who live in or near it. Fair Housing rules apply."
        characterLimit={MAX_BODY_LENGTH}
      />
    </Section>
    <Section title="Positives" detail="Optional">
      <ItemListField
        control={control}
        name="positives"
        itemLabel="Positive"
        placeholder="Light, storage, yard…"
        maxCount={MAX_ITEM_COUNT}
      />
    </Section>
    <Section title="Concerns" detail="The listing agent can answer">
      {answeredConcerns.map(({ id, text }) => (
        <Notice
          key={id}
          icon="lock"
          tone="muted"
          title={text}
          message="Answered, so it can't be changed"
        />
      ))}
      <ItemListField
        control={control}
        name="concerns"
        itemLabel="Concern"
        placeholder="Roof, wiring, windows…"
        maxCount={MAX_ITEM_COUNT - answeredConcerns.length}
      />
    </Section>
  </>
);

export default ReviewFields;

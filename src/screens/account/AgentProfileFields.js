import Notice from "../../components/display/Notice";
import FormTextField from "../../components/forms/FormTextField";
import Section from "../../components/layout/Section";
import {
  MAX_BROKERAGE_LENGTH,
  MAX_LICENCE_NUMBER_LENGTH,
} from "../../constants/accounts";
import { getNextFieldProps } from "../../utils/fieldFocus";

import RegionField from "./RegionField";

const AgentProfileFields = ({ form, isVerified = false }) => (
  <>
    <Section title="Agent details" className="mt-1">
      <Notice
        icon="shield"
        tone="muted"
        message={
          isVerified
            ? "A new license number or state removes your verification until we've checked it."
            : "You can write reviews right away. Listings and second opinions open once we've checked your license."
        }
      />
    </Section>
    <FormTextField
      control={form.control}
      name="agentProfile.licenceNumber"
      label="License number"
      characterLimit={MAX_LICENCE_NUMBER_LENGTH}
      autoCapitalize="characters"
      autoCorrect={false}
      {...getNextFieldProps(form, "agentProfile.brokerage")}
    />
    <FormTextField
      control={form.control}
      name="agentProfile.brokerage"
      label="Brokerage"
      characterLimit={MAX_BROKERAGE_LENGTH}
      textContentType="organizationName"
      autoCapitalize="words"
      enterKeyHint="done"
    />
    <RegionField control={form.control} name="agentProfile.region" />
  </>
);

export default AgentProfileFields;

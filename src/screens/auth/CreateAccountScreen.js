import { useState } from "react";

import DisplayNameField from "../../components/account/DisplayNameField";
import AuthLayout from "../../components/auth/AuthLayout";
import EmailField from "../../components/auth/EmailField";
import RoleChoice from "../../components/auth/RoleChoice";
import Button from "../../components/controls/Button";
import { EMPTY_AGENT_PROFILE } from "../../constants/accounts";
import { useRequestCode } from "../../hooks/account/useRequestCode";
import { useUser } from "../../hooks/useUser";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { createProfileSchema, EMAIL_SCHEMA } from "../../utils/accountSchemas";
import { getNextFieldProps } from "../../utils/fieldFocus";
import AgentProfileFields from "../account/AgentProfileFields";

const UPGRADE_MESSAGE = "Everything you wrote as a guest comes with you.";

const getMessage = ({ isUpgrade, purpose }) => {
  if (!isUpgrade)
    return "Your notes and photos stay private, on every phone you use.";
  return purpose
    ? `You need a free account to ${purpose}. ${UPGRADE_MESSAGE}`
    : UPGRADE_MESSAGE;
};

const CreateAccountScreen = ({ navigation, route }) => {
  const { purpose, nextRoute } = route.params ?? {};
  const isUpgrade = useUser() !== null;
  const requestCode = useRequestCode("registration");
  const [roleChoice, setRoleChoice] = useState("buyer");
  const hasAgentProfile = roleChoice !== "buyer";

  const form = useValidatedForm({
    schema: createProfileSchema(hasAgentProfile).extend({
      email: EMAIL_SCHEMA,
    }),
    defaultValues: {
      displayName: "",
      email: "",
      agentProfile: EMPTY_AGENT_PROFILE,
    },
    onSubmit: async (values) => {
      await requestCode.mutateAsync(values.email);
      const role = roleChoice === "agent" ? "agent" : "buyer";
      navigation.navigate("ConfirmEmail", {
        details: { ...values, role },
        nextRoute,
      });
    },
  });

  return (
    <AuthLayout
      title="Create your account"
      message={getMessage({ isUpgrade, purpose })}
      form={form}
      submitLabel="Continue"
    >
      <RoleChoice value={roleChoice} onChange={setRoleChoice} />
      <DisplayNameField
        control={form.control}
        {...getNextFieldProps(form, "email")}
      />
      <EmailField
        control={form.control}
        hint="We'll send a code to confirm it."
        enterKeyHint="done"
      />
      {hasAgentProfile ? <AgentProfileFields form={form} /> : null}
      <Button
        label="I already have an account"
        variant="text"
        onPress={() => navigation.navigate("SignIn")}
      />
    </AuthLayout>
  );
};

export default CreateAccountScreen;

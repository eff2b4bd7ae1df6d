import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import DisplayNameField from "../../components/account/DisplayNameField";
import Button from "../../components/controls/Button";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import StackHeader from "../../components/layout/StackHeader";
import { EMPTY_AGENT_PROFILE } from "../../constants/accounts";
import { useUpdateAccount } from "../../hooks/account/useUpdateAccount";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useUser } from "../../hooks/useUser";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import ConfirmationModal from "../../modals/ConfirmationModal";
import { createProfileSchema } from "../../utils/accountSchemas";
import { showToast } from "../../utils/toast";

import AgentProfileFields from "./AgentProfileFields";

const EditProfileScreen = ({ navigation, route }) => {
  const { isAddingAgentRole = false } = route.params ?? {};
  const { displayName, agentProfile } = useUser();
  const closeScreen = useCloseScreen();
  const updateAccount = useUpdateAccount();
  const [blockedAction, setBlockedAction] = useState(null);
  const hasAgentProfile = isAddingAgentRole || agentProfile !== null;

  const form = useValidatedForm({
    schema: createProfileSchema(hasAgentProfile),
    defaultValues: {
      displayName,
      agentProfile: agentProfile ?? EMPTY_AGENT_PROFILE,
    },
    onSubmit: async (changes) => {
      await updateAccount.mutateAsync(
        isAddingAgentRole ? { ...changes, role: "agent" } : changes,
      );
      showToast("Profile saved");
      closeScreen();
    },
  });

  usePreventRemove(form.formState.isDirty && !form.isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    <Screen
      header={
        <StackHeader
          title={isAddingAgentRole ? "Add the agent role" : "Edit profile"}
        />
      }
      actions={
        <Button
          label="Save"
          className="grow"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <ScrollContent className="gap-5 px-gutter pt-3">
        <DisplayNameField control={form.control} enterKeyHint="done" />
        {hasAgentProfile ? (
          <AgentProfileFields form={form} isVerified={agentProfile?.verified} />
        ) : null}
      </ScrollContent>
      {blockedAction ? (
        <ConfirmationModal
          title="Discard your changes?"
          message="Your profile will stay as it was."
          confirmLabel="Discard"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      ) : null}
    </Screen>
  );
};

export default EditProfileScreen;

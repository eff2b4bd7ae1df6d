import { useState } from "react";

import MenuSection from "../../components/account/MenuSection";
import Button from "../../components/controls/Button";
import ListRow from "../../components/controls/ListRow";
import Notice from "../../components/display/Notice";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import Section from "../../components/layout/Section";
import StackHeader from "../../components/layout/StackHeader";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useServices } from "../../hooks/useServices";
import { useUser } from "../../hooks/useUser";
import ConfirmationModal from "../../modals/ConfirmationModal";

const DeletedDataSection = () => {
  const { isAnonymous, agentProfile } = useUser();
  return (
    <MenuSection title="What gets deleted">
      {isAnonymous ? (
        <ListRow icon="user" title="Your guest session" />
      ) : (
        <>
          <ListRow icon="user" title="Your name and email" />
          <ListRow
            icon="home"
            title="Visits, notes and photos"
            subtitle="On this phone and on our server"
          />
          <ListRow icon="message-circle" title="Requests and follows" />
        </>
      )}
      {agentProfile ? (
        <ListRow icon="key" title="Agent profile and listing claims" />
      ) : null}
      <ListRow
        icon="link"
        title="Links you shared"
        subtitle="They stop working right away"
      />
    </MenuSection>
  );
};

const DeleteAccountScreen = ({ navigation }) => {
  const { session } = useServices();
  const deleteAccount = useApiMutation({ mutationFn: session.deleteAccount });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={<StackHeader title="Delete account" />}
      actions={
        <Button
          label="Delete my account"
          variant="danger"
          className="grow"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ScrollContent>
        <Notice
          icon="alert-triangle"
          tone="danger"
          message="Deleting your account is immediate and permanent."
        />
        <DeletedDataSection />
        <Section title="What stays">
          <Notice
            icon="star"
            tone="rating"
            title="Your reviews stay, as “Former user”"
            message="See your reviews, and delete any you don't want to leave behind."
            onPress={() => navigation.navigate("OwnReviewList")}
          />
        </Section>
      </ScrollContent>
      {isConfirming ? (
        <ConfirmationModal
          title="Delete your account?"
          message="This can't be undone. Your reviews stay public as “Former user.”"
          confirmLabel="Delete permanently"
          isLoading={deleteAccount.isPending}
          onConfirm={deleteAccount.mutate}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </Screen>
  );
};

export default DeleteAccountScreen;

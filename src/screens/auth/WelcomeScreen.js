import Button from "../../components/controls/Button";
import Screen from "../../components/layout/Screen";
import TabHeader from "../../components/layout/TabHeader";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useServices } from "../../hooks/useServices";

const WelcomeScreen = () => {
  const { api, session } = useServices();
  const guestSignIn = useApiMutation({
    mutationFn: async () => session.start(await api.createGuest()),
  });
  return (
    <Screen
      header={<TabHeader title="Porchnote" />}
      actions={
        <Button
          label="Continue as guest"
          className="grow"
          isLoading={guestSignIn.isPending}
          onPress={() => guestSignIn.mutate()}
        />
      }
    />
  );
};

export default WelcomeScreen;

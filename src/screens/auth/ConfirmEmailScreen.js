import CodeAndPasswordForm from "../../components/auth/CodeAndPasswordForm";
import { useCreateAccount } from "../../hooks/account/useCreateAccount";
import { useUser } from "../../hooks/useUser";
import { showToast } from "../../utils/toast";

// CreateAccount and this screen.
const UPGRADE_SCREEN_COUNT = 2;

const ConfirmEmailScreen = ({ navigation, route }) => {
  const { details, nextRoute } = route.params;
  const isUpgrade = useUser() !== null;
  const createAccount = useCreateAccount();

  const handleSubmit = async ({ code, password }) => {
    await createAccount.mutateAsync({ ...details, code, password });
    showToast("Your account is ready.");
    // A new session replaces the whole navigator, so only an upgrade has screens to close.
    if (!isUpgrade || !navigation.isFocused()) return;
    navigation.pop(UPGRADE_SCREEN_COUNT);
    if (nextRoute) navigation.navigate(nextRoute.name, nextRoute.params);
  };

  return (
    <CodeAndPasswordForm
      email={details.email}
      purpose="registration"
      passwordLabel="Choose a password"
      submitLabel="Finish"
      onSubmit={handleSubmit}
    />
  );
};

export default ConfirmEmailScreen;

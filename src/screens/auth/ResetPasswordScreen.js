import CodeAndPasswordForm from "../../components/auth/CodeAndPasswordForm";
import { useServices } from "../../hooks/useServices";
import { showToast } from "../../utils/toast";

const ResetPasswordScreen = ({ route }) => {
  const { email } = route.params;
  const { api, session } = useServices();

  const handleSubmit = async ({ code, password }) => {
    await session.start(await api.resetPassword({ email, code, password }));
    showToast("Password changed. Other phones were signed out.");
  };

  return (
    <CodeAndPasswordForm
      email={email}
      purpose="password_reset"
      passwordLabel="New password"
      submitLabel="Save password"
      onSubmit={handleSubmit}
    />
  );
};

export default ResetPasswordScreen;

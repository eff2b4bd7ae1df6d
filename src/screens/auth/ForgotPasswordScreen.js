import * as z from "zod";

import AuthLayout from "../../components/auth/AuthLayout";
import EmailField from "../../components/auth/EmailField";
import { useRequestCode } from "../../hooks/account/useRequestCode";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { emailSchema } from "../../utils/accountSchemas";

const schema = z.object({ email: emailSchema });

const ForgotPasswordScreen = ({ navigation, route }) => {
  const codeRequest = useRequestCode("password_reset");
  const form = useValidatedForm({
    schema,
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await codeRequest.mutateAsync(email);
      navigation.navigate("ResetPassword", { email });
    },
  });

  return (
    <AuthLayout
      title="Reset your password"
      message="We'll email you a code, so you can choose a new one."
      form={form}
      submitLabel="Send code"
    >
      <EmailField
        control={form.control}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </AuthLayout>
  );
};

export default ForgotPasswordScreen;

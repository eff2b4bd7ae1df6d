import * as z from "zod";

import AuthLayout from "../../components/auth/AuthLayout";
import EmailField from "../../components/auth/EmailField";
import { useRequestCode } from "../../hooks/account/useRequestCode";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { EMAIL_SCHEMA } from "../../utils/accountSchemas";

const CODE_REQUEST_SCHEMA = z.object({ email: EMAIL_SCHEMA });

const ForgotPasswordScreen = ({ navigation, route }) => {
  const requestCode = useRequestCode("password_reset");
  const form = useValidatedForm({
    schema: CODE_REQUEST_SCHEMA,
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await requestCode.mutateAsync(email);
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

import * as z from "zod";

import AuthLayout from "../../components/auth/AuthLayout";
import EmailField from "../../components/auth/EmailField";
import PasswordField from "../../components/auth/PasswordField";
import Button from "../../components/controls/Button";
import Notice from "../../components/display/Notice";
import { useServices } from "../../hooks/useServices";
import { useUser } from "../../hooks/useUser";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { EMAIL_SCHEMA } from "../../utils/accountSchemas";
import { getNextFieldProps } from "../../utils/fieldFocus";

const LOGIN_SCHEMA = z.object({
  email: EMAIL_SCHEMA,
  password: z.string().min(1, "Enter your password."),
});

const SignInScreen = ({ navigation }) => {
  const { api, session } = useServices();
  const user = useUser();
  const form = useValidatedForm({
    schema: LOGIN_SCHEMA,
    defaultValues: { email: "", password: "" },
    onSubmit: async (login) => session.start(await api.signIn(login)),
  });

  return (
    <AuthLayout
      title="Welcome back"
      message="Sign in to pick up where you left off."
      form={form}
      submitLabel="Sign in"
    >
      {user?.isAnonymous ? (
        <Notice
          icon="info"
          tone="rating"
          title="Your guest reviews won't move"
          message="They stay under “Guest,” and you won't be able to edit or delete them."
        />
      ) : null}
      <EmailField
        control={form.control}
        {...getNextFieldProps(form, "password")}
      />
      <PasswordField
        control={form.control}
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <Button
        label="Forgot password?"
        variant="text"
        onPress={() =>
          navigation.navigate("ForgotPassword", {
            email: form.getValues("email"),
          })
        }
      />
    </AuthLayout>
  );
};

export default SignInScreen;

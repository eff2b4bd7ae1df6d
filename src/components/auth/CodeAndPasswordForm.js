import { useRequestCode } from "../../hooks/account/useRequestCode";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { CODE_AND_PASSWORD_SCHEMA } from "../../utils/accountSchemas";
import { getNextFieldProps } from "../../utils/fieldFocus";
import { showToast } from "../../utils/toast";
import Button from "../controls/Button";
import FormTextField from "../forms/FormTextField";

import AuthLayout from "./AuthLayout";
import PasswordField from "./PasswordField";

/** Asks for the code that was mailed to `email` for `purpose`, and for a new password. */
const CodeAndPasswordForm = ({
  email,
  purpose,
  passwordLabel,
  submitLabel,
  onSubmit,
}) => {
  const requestCode = useRequestCode(purpose);
  const form = useValidatedForm({
    schema: CODE_AND_PASSWORD_SCHEMA,
    defaultValues: { code: "", password: "" },
    onSubmit,
  });

  const handleCodeSent = () => {
    form.resetField("code");
    showToast("A new code is on its way.", { icon: "mail" });
  };

  return (
    <AuthLayout
      title="Check your email"
      message={`We emailed ${email}. Enter the code within 10 minutes.`}
      form={form}
      submitLabel={submitLabel}
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        inputClassName="min-h-12 font-semibold tracking-widest"
        {...getNextFieldProps(form, "password")}
      />
      <PasswordField
        control={form.control}
        label={passwordLabel}
        hint="At least 8 characters."
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <Button
        label="Resend code"
        variant="text"
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate(email, { onSuccess: handleCodeSent })}
      />
    </AuthLayout>
  );
};

export default CodeAndPasswordForm;

import FormTextField from "../forms/FormTextField";

const EmailField = (fieldProps) => (
  <FormTextField
    name="email"
    label="Email"
    inputMode="email"
    autoComplete="email"
    // iOS pairs a saved password with the field that is marked as the user name.
    textContentType="username"
    autoCapitalize="none"
    autoCorrect={false}
    {...fieldProps}
  />
);

export default EmailField;

import { MAX_DISPLAY_NAME_LENGTH } from "../../constants/accounts";
import FormTextField from "../forms/FormTextField";

const DisplayNameField = (fieldProps) => (
  <FormTextField
    name="displayName"
    label="Name"
    hint="Shown on your public reviews."
    characterLimit={MAX_DISPLAY_NAME_LENGTH}
    autoComplete="name"
    autoCapitalize="words"
    autoCorrect={false}
    {...fieldProps}
  />
);

export default DisplayNameField;

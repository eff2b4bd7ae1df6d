import { useState } from "react";

import IconButton from "../controls/IconButton";
import FormTextField from "../forms/FormTextField";

const PasswordField = (fieldProps) => {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      name="password"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isRevealed ? "eye-off" : "eye"}
          label={isRevealed ? "Hide password" : "Show password"}
          tone="secondary"
          className="mr-1"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
};

export default PasswordField;

import { useController } from "react-hook-form";

import TextField from "./TextField";

/** A TextField bound to the form field `name`. A keystroke re-renders only this component. */
const FormTextField = ({ control, name, ...fieldProps }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
};

export default FormTextField;

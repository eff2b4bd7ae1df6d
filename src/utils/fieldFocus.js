/** Returns input props whose return key moves to `fieldName` and keeps the keyboard open. */
export const getNextFieldProps = (form, fieldName) => ({
  enterKeyHint: "next",
  submitBehavior: "submit",
  onSubmitEditing: () => form.setFocus(fieldName),
});

export const REJECTED_LICENCE_TEXT = {
  title: "We couldn't verify your license",
  message:
    "Correct the number or state in your profile, and we'll check again.",
};

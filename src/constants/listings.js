/** What releasing a claim is called, and what it means, in each status. */
export const CLAIM_RELEASE_TEXTS = {
  approved: {
    label: "Release claim",
    message:
      "You'll no longer be shown as the listing agent or be able to answer concerns. Your answers stay.",
  },
  pending: {
    label: "Withdraw claim",
    message: "We'll stop checking it. You can claim this home again later.",
  },
  rejected: {
    label: "Remove claim",
    message: "It leaves your listings. You can claim this home again later.",
  },
};

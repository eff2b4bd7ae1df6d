import Notice from "../display/Notice";

const NOTICES = {
  unverified: {
    icon: "shield",
    tone: "rating",
    title: "We're checking your license",
    message: "Once it's verified, you can claim listings and answer concerns.",
  },
  pending: {
    icon: "clock",
    tone: "rating",
    title: "Claim pending",
    message: "We're checking that it's your listing.",
  },
  approved: {
    icon: "key",
    tone: "accent",
    title: "You're the listing agent",
    message: "Open the report for your seller",
  },
  rejected: {
    icon: "x-circle",
    tone: "danger",
    title: "Claim rejected",
    message: "We couldn't confirm that you list it.",
  },
};

/** `status` is a claim's status, or "unverified" for an agent who cannot hold one yet. */
const ClaimStatusNotice = ({ status, onPress }) => (
  <Notice {...NOTICES[status]} onPress={onPress} />
);

export default ClaimStatusNotice;

import Notice from "../display/Notice";

const NOTICES = {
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

const ClaimStatusNotice = ({ status, onPress }) => (
  <Notice {...NOTICES[status]} onPress={onPress} />
);

export default ClaimStatusNotice;

import Notice from "../display/Notice";

const PENDING_TEXT = {
  title: "Hidden while a moderator takes a look",
  message:
    "Several readers reported this review. For now, only you can see it.",
};
const REMOVED_TEXT = {
  title: "Hidden by a moderator",
  message: "This review goes against our terms of use, so only you can see it.",
};

const HiddenReviewNotice = ({ isRemoved }) => (
  <Notice
    icon="eye-off"
    tone="danger"
    {...(isRemoved ? REMOVED_TEXT : PENDING_TEXT)}
  />
);

export default HiddenReviewNotice;

import { useRef, useState } from "react";
import { Keyboard, View } from "react-native";

import Button from "../../components/controls/Button";
import Notice from "../../components/display/Notice";
import Screen from "../../components/layout/Screen";
import ScrollContent from "../../components/layout/ScrollContent";
import StackHeader from "../../components/layout/StackHeader";
import LiveReviewScore from "../../components/reviewEditor/LiveReviewScore";
import MlsReminder from "../../components/reviewEditor/MlsReminder";
import ReviewFields from "../../components/reviewEditor/ReviewFields";
import { useReviewForm } from "../../hooks/reviews/useReviewForm";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useUser } from "../../hooks/useUser";
import GuestLimitModal from "../../modals/reviews/GuestLimitModal";
import { formatStreetLine } from "../../utils/addresses";
import { formatDate } from "../../utils/dates";
import { listAnsweredConcerns } from "../../utils/reviewForm";
import { showErrorToast, showToast } from "../../utils/toast";

import DiscardDraftButton from "./DiscardDraftButton";

const GUEST_LIMIT_CODES = ["guest_review_limit", "guest_review_ip_limit"];

const getLabels = (review, user) =>
  review
    ? {
        subtitle: "Edit review",
        notice: `Saving replaces your review from ${formatDate(review.createdAt)}.`,
        submit: "Save changes",
        success: "Review updated",
      }
    : {
        subtitle: "Write review",
        notice: `This is public. You'll appear as ${user.displayName}.`,
        submit: "Publish review",
        success: "Review published",
      };

const ReviewForm = ({ property, review }) => {
  const closeScreen = useCloseScreen();
  const user = useUser();
  const scrollRef = useRef(null);
  const [guestLimitError, setGuestLimitError] = useState(null);
  const labels = getLabels(review, user);
  const form = useReviewForm({
    propertyId: property.id,
    review,
    onSaved: ({ status }) => {
      showToast(
        status === "hidden"
          ? "Saved. It stays hidden until a moderator restores it."
          : labels.success,
      );
      closeScreen();
    },
    onError: (error) => {
      if (GUEST_LIMIT_CODES.includes(error.code)) setGuestLimitError(error);
      else showErrorToast(error);
    },
  });

  const handleSubmit = async () => {
    await form.submit();
    // A score takes no keyboard focus, so nothing else brings its error into view.
    if (form.getFieldState("scores").invalid) {
      Keyboard.dismiss();
      scrollRef.current.scrollTo({ y: 0 });
    }
  };

  const handleDiscard = async () => {
    await form.discardDraft();
    closeScreen();
  };

  return (
    <Screen
      header={
        <StackHeader
          isModal
          title={formatStreetLine(property)}
          subtitle={
            form.hasDraft ? "Draft saved on this phone" : labels.subtitle
          }
          trailing={
            form.hasDraft ? (
              <DiscardDraftButton onDiscard={handleDiscard} />
            ) : null
          }
        />
      }
      offlineMessage="Offline. Write now and publish later."
      actions={
        <>
          <LiveReviewScore control={form.control} />
          <Button
            label={labels.submit}
            isLoading={form.isSubmitting}
            className="grow basis-32"
            onPress={handleSubmit}
          />
        </>
      }
    >
      <ScrollContent ref={scrollRef}>
        <View className="gap-2">
          <Notice icon="globe" tone="rating" message={labels.notice} />
          {user.agentProfile ? <MlsReminder /> : null}
        </View>
        <ReviewFields
          control={form.control}
          answeredConcerns={listAnsweredConcerns(review)}
        />
      </ScrollContent>
      {guestLimitError ? (
        <GuestLimitModal
          error={guestLimitError}
          onClose={() => setGuestLimitError(null)}
        />
      ) : null}
    </Screen>
  );
};

export default ReviewForm;

import { useRef, useState } from "react";
import { Keyboard, View } from "react-native";

import Button from "../../components/controls/Button";
import IconButton from "../../components/controls/IconButton";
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
import ConfirmationModal from "../../modals/ConfirmationModal";
import { formatStreetLine } from "../../utils/addresses";
import { formatDate } from "../../utils/dates";
import { listAnsweredConcerns } from "../../utils/reviewForm";
import { showToast } from "../../utils/toast";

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
  const [isDiscarding, setIsDiscarding] = useState(false);
  const labels = getLabels(review, user);
  const form = useReviewForm({
    propertyId: property.id,
    review,
    onSaved: () => {
      showToast(labels.success);
      closeScreen();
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
    setIsDiscarding(false);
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
              <IconButton
                icon="trash-2"
                label="Discard draft"
                tone="secondary"
                onPress={() => setIsDiscarding(true)}
              />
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
      {isDiscarding ? (
        <ConfirmationModal
          title="Discard this draft?"
          message="Anything you haven't published will be lost."
          confirmLabel="Discard"
          onConfirm={handleDiscard}
          onClose={() => setIsDiscarding(false)}
        />
      ) : null}
    </Screen>
  );
};

export default ReviewForm;

import { useState } from "react";
import { View } from "react-native";

import Button from "../../components/controls/Button";
import SelectableRow from "../../components/controls/SelectableRow";
import Sheet from "../../components/layout/Sheet";
import { REPORT_REASONS } from "../../constants/reviews";
import { useReportReview } from "../../hooks/reviews/useModeration";
import { showToast } from "../../utils/toast";

const ReportReviewModal = ({ review, onClose }) => {
  const reportReview = useReportReview();
  const [reason, setReason] = useState(null);

  const handleSuccess = () => {
    showToast("Thanks. A moderator will take a look.");
    onClose();
  };

  return (
    <Sheet
      title="Report this review"
      subtitle="What's wrong with it? The author won't know who reported it."
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Reason" className="-my-2">
        {REPORT_REASONS.map(({ value, icon, title }) => (
          <SelectableRow
            key={value}
            role="radio"
            icon={icon}
            title={title}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      <Button
        label="Send report"
        disabled={reason === null}
        isLoading={reportReview.isPending}
        onPress={() =>
          reportReview.mutate(
            { reviewId: review.id, reason },
            { onSuccess: handleSuccess },
          )
        }
      />
    </Sheet>
  );
};

export default ReportReviewModal;

import { useState } from "react";

import { useUnansweredConcerns } from "../../hooks/listings/useListings";
import { showToast } from "../../utils/toast";

import ConcernAnswerForm from "./ConcernAnswerForm";

/** Answers the `concern` param, then each other unanswered concern. An edit ends after one. */
const ConcernAnswerScreen = ({ navigation, route }) => {
  const { concern } = route.params;
  const { data: unansweredConcerns = [] } = useUnansweredConcerns();
  const [visitedIds, setVisitedIds] = useState([concern.id]);
  const remainingConcerns = concern.answer
    ? []
    : unansweredConcerns.filter(({ id }) => !visitedIds.includes(id));
  const nextConcern =
    remainingConcerns.find(({ reviewId }) => reviewId === concern.reviewId) ??
    remainingConcerns[0];

  const showNextConcern = () => {
    setVisitedIds([...visitedIds, nextConcern.id]);
    navigation.setParams({ concern: nextConcern });
  };

  const handleSaved = () => {
    showToast(concern.answer ? "Answer updated" : "Answer posted");
    if (!navigation.isFocused()) return;
    if (nextConcern) showNextConcern();
    else navigation.goBack();
  };

  return (
    <ConcernAnswerForm
      key={concern.id}
      concern={concern}
      remainingCount={remainingConcerns.length}
      onSaved={handleSaved}
      onSkip={showNextConcern}
    />
  );
};

export default ConcernAnswerScreen;

import { useState } from "react";

import Button from "../controls/Button";
import Notice from "../display/Notice";
import Section from "../layout/Section";

import UnansweredConcernCard from "./UnansweredConcernCard";

const COLLAPSED_CONCERN_COUNT = 2;

/** The loaded concerns of `query`. It starts collapsed, so that the listings stay within reach. */
const UnansweredConcernSection = ({ query }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const concerns = isExpanded
    ? query.data
    : query.data.slice(0, COLLAPSED_CONCERN_COUNT);
  const hasMore = concerns.length < query.data.length || query.hasNextPage;

  const handleShowMore = () => {
    if (isExpanded) query.fetchNextPage();
    else setIsExpanded(true);
  };

  if (concerns.length === 0) {
    return (
      <Notice
        icon="check-circle"
        title="You're all caught up"
        message="New concerns about your listings will show up here."
      />
    );
  }
  return (
    <Section title="Unanswered concerns">
      {concerns.map((concern) => (
        <UnansweredConcernCard key={concern.id} concern={concern} />
      ))}
      {hasMore ? (
        <Button
          label="Show more"
          icon="chevron-down"
          variant="text"
          isCompact
          isLoading={query.isFetchingNextPage}
          className="-mb-3"
          onPress={handleShowMore}
        />
      ) : null}
    </Section>
  );
};

export default UnansweredConcernSection;

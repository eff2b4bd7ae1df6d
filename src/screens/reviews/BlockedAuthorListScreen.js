import EmptyState from "../../components/feedback/EmptyState";
import RowListSkeleton from "../../components/feedback/RowListSkeleton";
import PagedList from "../../components/layout/PagedList";
import Screen from "../../components/layout/Screen";
import StackHeader from "../../components/layout/StackHeader";
import BlockedAuthorRow from "../../components/reviews/BlockedAuthorRow";
import { useBlocks } from "../../hooks/reviews/useModeration";

const BlockedAuthorListScreen = () => {
  const blocksQuery = useBlocks();
  return (
    <Screen header={<StackHeader title="Blocked authors" />}>
      <PagedList
        query={blocksQuery}
        renderItem={(block) => <BlockedAuthorRow block={block} />}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            icon="slash"
            secondaryIcon="user"
            title="You haven't blocked anyone"
            message="To stop seeing someone's reviews, open one and choose Block author from its menu."
          />
        }
      />
    </Screen>
  );
};

export default BlockedAuthorListScreen;

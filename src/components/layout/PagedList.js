import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useContext, useRef } from "react";
import { ActivityIndicator } from "react-native";

import { COLORS, GUTTER_WIDTH } from "../../constants/theme";
import BottomInsetContext from "../../contexts/BottomInsetContext";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import Button from "../controls/Button";
import QueryContent from "../feedback/QueryContent";

const getItemId = (item) => item.id;

const NextPageStatus = ({ query }) => {
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label="Loading more"
        color={COLORS.accent.DEFAULT}
        className="py-4"
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Button
        label="Load more"
        variant="text"
        onPress={() => query.fetchNextPage()}
      />
    );
  }
  return null;
};

/** The rows of a `usePagedQuery`, with paging, pull to refresh and every state of the list. */
const PagedList = ({
  query,
  renderItem,
  header,
  skeleton,
  emptyState,
  onRefresh = query.refetch,
  ...listProps
}) => {
  const bottomInset = useContext(BottomInsetContext);
  const refreshProps = usePullToRefresh(onRefresh);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching && !query.isError)
      query.fetchNextPage();
  };

  return (
    <FlashList
      ref={listRef}
      data={query.data}
      keyExtractor={getItemId}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={{
        // An empty or error state is centered in the free height.
        flexGrow: query.data?.length > 0 ? 0 : 1,
        paddingTop: 12,
        paddingHorizontal: GUTTER_WIDTH,
        paddingBottom: bottomInset + GUTTER_WIDTH,
      }}
      // A new first row scrolls into view, unless the user has scrolled down.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 100 }}
      keyboardShouldPersistTaps="handled"
      onEndReached={handleEndReached}
      {...refreshProps}
      {...listProps}
    />
  );
};

export default PagedList;

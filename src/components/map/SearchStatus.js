import { getErrorIcon, getErrorMessage } from "../../utils/errors";
import Notice from "../display/Notice";
import Typography from "../display/Typography";
import RowListSkeleton from "../feedback/RowListSkeleton";

/** Explains why a `useAddressSearch` has no results to show. */
const SearchStatus = ({ search, hasRows }) => {
  if (search.error) {
    return (
      <Notice
        icon={getErrorIcon(search.error)}
        tone="muted"
        title="Searching only your own homes"
        message={getErrorMessage(search.error)}
        className="my-3"
        onPress={search.retry}
      />
    );
  }
  if (hasRows) return null;
  if (search.isSearching) return <RowListSkeleton rowCount={3} />;
  return (
    <Typography tone="secondary" className="py-4">
      No matches. Check the spelling, or add the city or ZIP.
    </Typography>
  );
};

export default SearchStatus;

import { View } from "react-native";

import { joinDetails, preventWrapping } from "../../utils/text";
import Avatar from "../display/Avatar";
import Badge from "../display/Badge";
import Typography from "../display/Typography";

import AuthorName from "./AuthorName";

/** A review's `author`, with `detail`, such as its date, after the brokerage. */
const AuthorByline = ({ author, detail }) => (
  <View className="shrink flex-row items-center gap-3">
    <Avatar name={author.isDeleted ? "" : author.displayName} />
    <View className="shrink">
      <AuthorName
        name={author.displayName}
        isVerified={author.agent?.verified}
      />
      <Typography variant="caption" tone="secondary">
        {joinDetails(author.agent?.brokerage, preventWrapping(detail))}
      </Typography>
      {author.isListingAgent ? (
        <Badge
          label="Listing agent"
          icon="key"
          tone="accent"
          className="mt-1 self-start"
        />
      ) : null}
    </View>
  </View>
);

export default AuthorByline;

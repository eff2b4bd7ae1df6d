import { View } from "react-native";

import { formatDate } from "../../utils/dates";
import { joinDetails } from "../../utils/text";
import Button from "../controls/Button";
import Icon from "../display/Icon";
import Typography from "../display/Typography";

import ReviewItem from "./ReviewItem";

const Answer = ({ concern: { answer, answeredBy, answeredAt } }) => (
  <View className="gap-1 rounded-photo rounded-tl-bar bg-accent-subtle px-3.5 py-3">
    <View className="flex-row items-center gap-1.5">
      <Icon name="key" size={13} tone="accent" />
      <Typography
        variant="caption"
        weight="semibold"
        tone="accent"
        className="shrink"
      >
        {joinDetails(`${answeredBy}, listing agent`, formatDate(answeredAt))}
      </Typography>
    </View>
    <Typography variant="small" selectable>
      {answer}
    </Typography>
  </View>
);

/** A concern, with the listing agent's answer beneath it. */
const ConcernThread = ({ concern, onAnswer }) => (
  <View role="group" aria-label={concern.text} className="gap-2">
    <ReviewItem kind="concern" text={concern.text} weight="medium" />
    <View className="gap-2 pl-6">
      {concern.answer ? (
        <Answer concern={concern} />
      ) : (
        <Typography variant="small" tone="secondary" className="-mt-1">
          No answer yet
        </Typography>
      )}
      {concern.canAnswer && onAnswer ? (
        <Button
          label={concern.answer ? "Edit answer" : "Answer"}
          icon={concern.answer ? "edit-2" : "corner-down-right"}
          variant="secondary"
          isCompact
          className="self-start"
          onPress={onAnswer}
        />
      ) : null}
    </View>
  </View>
);

export default ConcernThread;

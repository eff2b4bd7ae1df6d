import { clsx } from "clsx";
import { useState } from "react";
import { View } from "react-native";

import { countCodePoints, formatNumber } from "../../utils/text";
import Typography from "../display/Typography";

import BaseTextInput from "./BaseTextInput";
import FieldError from "./FieldError";

const COUNTER_THRESHOLD = 0.8;

const CharacterCounter = ({ text, limit }) => {
  const count = countCodePoints(text);
  if (count < limit * COUNTER_THRESHOLD) return null;
  return (
    <Typography
      variant="caption"
      tone={count > limit ? "danger" : "secondary"}
      className="text-right"
    >
      {formatNumber(count)} of {formatNumber(limit)}
    </Typography>
  );
};

const getBorderClass = ({ error, isFocused }) => {
  if (error) return "border-danger";
  return isFocused ? "border-accent" : "border-stroke-input";
};

/** A labeled input. `characterLimit` shows a counter but never cuts off typed or pasted text. */
const TextField = ({
  label,
  isLabelHidden = false,
  value,
  error,
  hint,
  characterLimit,
  trailing,
  multiline = false,
  className,
  inputClassName = multiline ? "min-h-32" : "min-h-12",
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View className={clsx("gap-1.5", className)}>
      {isLabelHidden ? null : (
        <Typography variant="small" weight="medium" tone="body" aria-hidden>
          {label}
        </Typography>
      )}
      {/* Under a tall field, an error could be hidden by the action bar. */}
      {multiline ? <FieldError message={error} /> : null}
      <View
        className={clsx(
          "flex-row items-center rounded-input border bg-surface",
          getBorderClass({ error, isFocused }),
        )}
      >
        <BaseTextInput
          aria-label={label}
          value={value}
          multiline={multiline}
          textAlignVertical={multiline ? "top" : "center"}
          // A line height misaligns single-line text on iOS, so "text-input" sets none.
          className={clsx(
            "px-3.5 py-3",
            // The height limit keeps the error and the counter in view under a long text.
            multiline ? "max-h-60 text-body" : "text-input",
            inputClassName,
          )}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </View>
      {multiline ? null : <FieldError message={error} />}
      {hint && !error ? (
        <Typography variant="caption" tone="secondary">
          {hint}
        </Typography>
      ) : null}
      {characterLimit ? (
        <CharacterCounter text={value} limit={characterLimit} />
      ) : null}
    </View>
  );
};

export default TextField;

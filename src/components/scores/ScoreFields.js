import { Controller } from "react-hook-form";
import { View } from "react-native";

import { SCORE_CATEGORIES } from "../../constants/scores";
import FieldError from "../forms/FieldError";

import ScoreInput from "./ScoreInput";

/** The five category inputs, bound to the form's `scores`. */
const ScoreFields = ({ control }) => (
  <View className="gap-2">
    {SCORE_CATEGORIES.map(({ key, label }) => (
      <Controller
        key={key}
        control={control}
        name={`scores.${key}`}
        render={({ field, fieldState }) => (
          <View>
            <ScoreInput
              label={label}
              value={field.value}
              onChange={field.onChange}
            />
            <FieldError message={fieldState.error?.message} />
          </View>
        )}
      />
    ))}
  </View>
);

export default ScoreFields;

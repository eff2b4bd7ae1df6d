import { useFieldArray } from "react-hook-form";
import { View } from "react-native";

import { MAX_ITEM_LENGTH } from "../../constants/reviews";
import Chip from "../controls/Chip";
import IconButton from "../controls/IconButton";
import Typography from "../display/Typography";
import FormTextField from "../forms/FormTextField";

/** The inputs of the form's list `name`. `itemLabel` names one item, as in "Concern". */
const ItemListField = ({ control, name, itemLabel, placeholder, maxCount }) => {
  const { fields, append, remove } = useFieldArray({ control, name });
  const noun = itemLabel.toLowerCase();

  return (
    <View className="gap-2">
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={control}
          name={`${name}.${index}.text`}
          label={`${itemLabel} ${index + 1}`}
          isLabelHidden
          placeholder={placeholder}
          characterLimit={MAX_ITEM_LENGTH}
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          inputClassName="min-h-12"
          trailing={
            <IconButton
              icon="x"
              label={`Remove ${noun} ${index + 1}`}
              tone="secondary"
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < maxCount ? (
        <View className="items-start">
          <Chip
            label={`Add a ${noun}`}
            icon="plus"
            onPress={() => append({ text: "" })}
          />
        </View>
      ) : (
        <Typography variant="small" tone="secondary">
          This list is full. Anything else can go in your review.
        </Typography>
      )}
    </View>
  );
};

export default ItemListField;

import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { clsx } from "clsx";
import { cssInterop } from "nativewind";
import { useContext } from "react";
import { Platform, TextInput } from "react-native";

import { COLORS } from "../../constants/theme";
import InsideSheetContext from "../../contexts/InsideSheetContext";

cssInterop(BottomSheetTextInput, { className: "style" });

// iOS draws the caret in this color. Android would draw an opaque highlight with it.
const SELECTION_COLOR = Platform.select({ ios: COLORS.accent.DEFAULT });

/** An unframed input. In a sheet it is the sheet's own input, which lifts it over the keyboard. */
const BaseTextInput = ({ className, ...inputProps }) => {
  const Input = useContext(InsideSheetContext)
    ? BottomSheetTextInput
    : TextInput;
  return (
    <Input
      placeholderTextColor={COLORS.foreground.secondary}
      cursorColor={COLORS.accent.DEFAULT}
      selectionColor={SELECTION_COLOR}
      className={clsx("min-w-0 flex-1 text-foreground", className)}
      {...inputProps}
    />
  );
};

export default BaseTextInput;

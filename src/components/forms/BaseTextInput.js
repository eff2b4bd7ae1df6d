import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { clsx } from "clsx";
import { cssInterop } from "nativewind";
import { useContext } from "react";
import { TextInput } from "react-native";

import { COLORS } from "../../constants/theme";
import InsideSheetContext from "../../contexts/InsideSheetContext";

cssInterop(BottomSheetTextInput, { className: "style" });

/** An unframed input. In a sheet it is the sheet's own input, which lifts it over the keyboard. */
const BaseTextInput = ({ className, ...inputProps }) => {
  const Input = useContext(InsideSheetContext)
    ? BottomSheetTextInput
    : TextInput;
  return (
    <Input
      placeholderTextColor={COLORS.foreground.secondary}
      cursorColor={COLORS.accent.DEFAULT}
      className={clsx("min-w-0 flex-1 text-foreground", className)}
      {...inputProps}
    />
  );
};

export default BaseTextInput;

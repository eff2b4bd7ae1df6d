import { clsx } from "clsx";
import { ScrollView } from "react-native";

/** A full-width row of chips that scrolls sideways. Inside padded content, pass "-mx-gutter". */
const ChipRow = ({ className, children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    className={clsx("shrink-0 grow-0", className)}
    contentContainerClassName="gap-2 px-gutter"
  >
    {children}
  </ScrollView>
);

export default ChipRow;

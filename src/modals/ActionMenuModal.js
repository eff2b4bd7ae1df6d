import { View } from "react-native";

import ListRow from "../components/controls/ListRow";
import Sheet from "../components/layout/Sheet";

/** A menu of `actions`, each the props of a ListRow. It closes before the chosen action runs. */
const ActionMenuModal = ({ title, subtitle, actions, onClose }) => (
  <Sheet title={title} subtitle={subtitle} onClose={onClose}>
    <View>
      {actions.map(({ onPress, ...rowProps }, index) => (
        <ListRow
          key={index}
          {...rowProps}
          hasChevron={false}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </View>
  </Sheet>
);

export default ActionMenuModal;

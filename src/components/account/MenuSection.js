import { View } from "react-native";

import Section from "../layout/Section";

/** A heading over rows, which bring their own vertical padding. */
const MenuSection = ({ title, children }) => (
  <Section title={title}>
    <View className="-my-1.5">{children}</View>
  </Section>
);

export default MenuSection;

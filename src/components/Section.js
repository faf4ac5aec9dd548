import { View } from "react-native";
import SectionHeading from "./SectionHeading";

export default function Section({ title, detail, children }) {
  return (
    <View role="group" aria-label={title} className="gap-3">
      <SectionHeading title={title} detail={detail} />
      {children}
    </View>
  );
}

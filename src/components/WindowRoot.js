import { GestureHandlerRootView } from "react-native-gesture-handler";
import DoubleTapGuard from "./DoubleTapGuard";
import PrivacyCover from "./PrivacyCover";

const ROOT_STYLE = { flex: 1, overflow: "hidden" };

// The root view and overlays of a native window: the app's own, and that of each Modal.
export default function WindowRoot({ children }) {
  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      {children}
      <DoubleTapGuard />
      <PrivacyCover />
    </GestureHandlerRootView>
  );
}

import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { applyOpacity } from "@/utils/colors";
import { COLORS } from "@/utils/tokens";
import Column from "./Column";

// With large text a pinned header would leave no room for the content, so past this fraction of the window it scrolls.
const MAX_PINNED_HEADER_FRACTION = 0.25;
// A phone in landscape has no room for both a pinned header and the keyboard.
const MIN_PINNED_WINDOW_HEIGHT = 480;
const FADE_HEIGHT = 20;
const FADE_COLORS = [applyOpacity(COLORS.night, 0), COLORS.night];

// The safe areas, header and pinned footer of Page and ListPage.
// renderScrollView receives scrollingHeader, to render first, and the props for a KeyboardAwareScrollView.
export default function PageFrame({ header, footer, renderScrollView }) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [isHeaderTall, setIsHeaderTall] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const isHeaderPinned = !isHeaderTall && windowHeight >= MIN_PINNED_WINDOW_HEIGHT;

  function handleHeaderLayout({ nativeEvent }) {
    if (nativeEvent.layout.height > windowHeight * MAX_PINNED_HEADER_FRACTION) setIsHeaderTall(true);
  }

  return (
    <View className="flex-1 bg-night" style={{ paddingBottom: insets.bottom }}>
      <View className={header ? "bg-banner" : "bg-night"} style={{ height: insets.top }} />
      {isHeaderPinned && (
        <View className="z-10" onLayout={handleHeaderLayout}>
          {header}
        </View>
      )}
      {renderScrollView(isHeaderPinned ? null : header, { bottomOffset: footerHeight + FADE_HEIGHT, keyboardShouldPersistTaps: "handled" })}
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View className="pointer-events-none absolute w-full" style={{ top: -FADE_HEIGHT }}>
            <LinearGradient colors={FADE_COLORS} style={{ height: FADE_HEIGHT }} />
          </View>
          <Column className="gap-2.5 bg-night pb-5 pt-1" onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </View>
  );
}

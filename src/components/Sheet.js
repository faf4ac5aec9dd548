import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "./AppText";
import Column from "./Column";
import Touchable from "./Touchable";
import WindowRoot from "./WindowRoot";

const BACKDROP_MIN_HEIGHT = 48;

// The library's default background and handle carry English accessibility labels.
function SheetBackground({ style }) {
  return <View style={style} className="pointer-events-none rounded-t-card bg-banner" />;
}

function SheetHandle() {
  return <View className="my-3 h-1 w-10 self-center rounded-full bg-outline" />;
}

// Open while mounted. Modal confines screen-reader focus and handles Android's Back.
export default function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <WindowRoot>
        <Touchable label={t("common.close")} onPress={onClose} className="flex-1 bg-night/80" />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          overDragResistanceFactor={0}
          topInset={insets.top + BACKDROP_MIN_HEIGHT}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <Column className="gap-3 pb-5" style={{ marginBottom: insets.bottom }}>
              <AppText variant="title" role="heading" aria-level={2}>
                {title}
              </AppText>
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </WindowRoot>
    </Modal>
  );
}

import EraseScreen from "@/scenes/erase/EraseScreen";
import CopingScreen from "@/scenes/lists/CopingScreen";
import ItemListScreen from "@/scenes/lists/ItemListScreen";
import ChangePinScreen from "@/scenes/settings/ChangePinScreen";
import CheckInSectionsScreen from "@/scenes/settings/CheckInSectionsScreen";
import PrivacyScreen from "@/scenes/settings/PrivacyScreen";
import SettingsScreen from "@/scenes/settings/SettingsScreen";

export const SETTINGS_SCREENS = {
  failed: { Erase: EraseScreen },
  locked: { Erase: EraseScreen },
  unlocked: {
    Coping: CopingScreen,
    ItemList: ItemListScreen,
    Settings: SettingsScreen,
    CheckInSections: CheckInSectionsScreen,
    ChangePin: ChangePinScreen,
    Privacy: PrivacyScreen,
    Erase: EraseScreen,
  },
};

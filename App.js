import WindowRoot from "@/components/WindowRoot";
import "./global.css";
import { SourceSans3_400Regular } from "@expo-google-fonts/source-sans-3/400Regular";
import { SourceSans3_600SemiBold } from "@expo-google-fonts/source-sans-3/600SemiBold";
import { SourceSans3_700Bold } from "@expo-google-fonts/source-sans-3/700Bold";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { PendingRouteProvider } from "@/context/PendingRouteContext";
import { ServicesProvider } from "@/context/ServicesContext";
import { SessionProvider } from "@/context/SessionContext";
import { TodayProvider } from "@/context/TodayContext";
import RootNavigator from "@/navigation/RootNavigator";

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts({ SourceSans3_400Regular, SourceSans3_600SemiBold, SourceSans3_700Bold });
  // The splash screen stays until the first view renders.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <WindowRoot>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <SessionProvider>
              <PendingRouteProvider>
                <TodayProvider>
                  <RootNavigator />
                </TodayProvider>
              </PendingRouteProvider>
            </SessionProvider>
          </ServicesProvider>
          <StatusBar style="light" />
        </KeyboardProvider>
      </SafeAreaProvider>
    </WindowRoot>
  );
}

import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import LoadingPage from "@/components/LoadingPage";
import MessageHost from "@/components/MessageHost";
import { usePendingRoute } from "@/context/PendingRouteContext";
import { useSession } from "@/context/SessionContext";
import { COLORS } from "@/utils/tokens";
import ScreenErrorBoundary from "./ScreenErrorBoundary";
import { SCREENS_BY_STATUS } from "./screens";

const Stack = createStackNavigator();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.night } };
// The default swipe-back area of 50 points would cover the thumb of a slider at 0.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 }, gestureResponseDistance: 24 };

function renderScreenLayout({ children }) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

export default function RootNavigator() {
  const { status } = useSession();
  const { pendingRoute, setPendingRoute } = usePendingRoute();
  if (status === "loading") return <LoadingPage />;

  const opensPendingRoute = status === "unlocked" && pendingRoute !== null;
  return (
    // The key discards every screen and message when the status changes: no transition shows the diary after a lock, and Back cannot return to it.
    <NavigationContainer
      key={status}
      theme={THEME}
      documentTitle={{ enabled: false }}
      initialState={opensPendingRoute ? { routes: [{ name: "Home" }, pendingRoute] } : undefined}
      // Only Lock keeps a pending route, so one set before an erase cannot open in the new diary.
      onReady={() => status !== "locked" && setPendingRoute(null)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {Object.entries(SCREENS_BY_STATUS[status]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <MessageHost />
    </NavigationContainer>
  );
}

import { registerRootComponent } from "expo";
import { useSyncExternalStore } from "react";
import { flushSync } from "react-dom";
import Spinner from "@/components/Spinner";
import { i18n } from "@/services/i18n";
import App from "../App";
import { createBrowserServices } from "./browserServices";
import { parseDemoOptions, prepareDemoDiary } from "./demo/demoDiary";
import { replaceDiary } from "./replaceDiary";

const demoOptions = parseDemoOptions(window.location.search);
const services = createBrowserServices(demoOptions ? "marea-demo.db" : "marea.db");
const mountListeners = new Set();
let isAppMounted = true;

function subscribeToMountState(listener) {
  mountListeners.add(listener);
  return () => mountListeners.delete(listener);
}

function setAppMounted(isMounted) {
  isAppMounted = isMounted;
  flushSync(() => mountListeners.forEach((listener) => listener()));
}

// App is unmounted while its diary is replaced, and then starts on the lock screen.
async function runWithAppUnmounted(task) {
  setAppMounted(false);
  await task();
  setAppMounted(true);
}

function DevRoot() {
  return useSyncExternalStore(subscribeToMountState, () => isAppMounted) ? <App services={services} /> : <Spinner />;
}

// For the browser tests and the benchmark.
window.services = services;
window.loadDiary = (diary) => runWithAppUnmounted(() => replaceDiary(services, diary));

i18n.on("languageChanged", (language) => document.documentElement.setAttribute("lang", language));
if (demoOptions) runWithAppUnmounted(() => prepareDemoDiary(services, demoOptions));
registerRootComponent(DevRoot);

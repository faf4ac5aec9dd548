import { registerRootComponent } from "expo";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import QuickCrypto from "react-native-quick-crypto";
import { createServices } from "@/services/createServices";
import { derivePbkdf2Key } from "@/services/vault/keyDerivation";
import App from "./App";

const DATABASE_NAME = "marea.db";

const services = createServices({
  crypto: QuickCrypto,
  deriveKey: derivePbkdf2Key,
  openConnection: () => openDatabaseAsync(DATABASE_NAME),
  deleteDatabaseFile: () => deleteDatabaseAsync(DATABASE_NAME),
});

registerRootComponent(() => <App services={services} />);

// The credentials row exists from the end of onboarding until an erase.

export async function findCredentials(connection) {
  const [credentials] = await connection.getAllAsync("SELECT pinSalt, pinCheck FROM credentials", []);
  return credentials ?? null;
}

// Fails on the primary key when a diary exists, so onboarding cannot replace one.
export function insertCredentials(connection, { pinSalt, pinCheck }) {
  return connection.runAsync("INSERT INTO credentials (id, pinSalt, pinCheck) VALUES (1, ?, ?)", [pinSalt, pinCheck]);
}

export function updateCredentials(connection, { pinSalt, pinCheck }) {
  return connection.runAsync("UPDATE credentials SET pinSalt = ?, pinCheck = ?", [pinSalt, pinCheck]);
}

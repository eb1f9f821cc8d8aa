import { Redirect } from "expo-router";

/** A link that names no screen opens Log. */
export function NotFoundScreen() {
  return <Redirect href="/" />;
}

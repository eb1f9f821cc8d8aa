import { ExpoRoot } from "expo-router";
import type { ComponentProps } from "react";

import { type Services, ServicesContext } from "./services/services";

type Props = { services: Services; routes: ComponentProps<typeof ExpoRoot>["context"] };

export function App({ services, routes }: Props) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

import { useLocale } from "../i18n/LocaleProvider";
import { Button, type ButtonProps } from "../ui/Button";

import { KIND_HUES, KIND_ICONS } from "./appearance";
import type { Loggable } from "./loggables";

/** A button in the name, icon and colour of what it logs. */
export function KindButton({
  what,
  ...rest
}: { what: Loggable } & Pick<ButtonProps, "onPress" | "waitsForRest" | "style">) {
  const { t } = useLocale();
  return (
    <Button
      label={t(`entry.kinds.${what}`)}
      icon={KIND_ICONS[what]}
      variant={KIND_HUES[what]}
      {...rest}
    />
  );
}

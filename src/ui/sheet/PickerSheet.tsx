import { type ReactNode, useState } from "react";

import { useLocale } from "../../i18n/LocaleProvider";

import { Sheet } from "./Sheet";
import { useCloseSheet } from "./sheets";

type Props = {
  title: string;
  initial: number;
  onDone: (value: number) => void;
  children: (value: number, onChange: (value: number) => void) => ReactNode;
};

/** Puts Cancel and Done around a picker that reports every turn of its wheel. */
export function PickerSheet({ title, initial, onDone, children }: Props) {
  const { t } = useLocale();
  const [value, setValue] = useState(initial);
  const close = useCloseSheet();

  function finish() {
    close();
    onDone(value);
  }

  return (
    <Sheet
      title={title}
      hasChanges={() => value !== initial}
      confirm={{ label: t("actions.done"), onPress: finish }}
    >
      {children(value, setValue)}
    </Sheet>
  );
}

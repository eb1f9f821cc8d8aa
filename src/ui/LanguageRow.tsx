import Languages from "lucide-react-native/icons/languages";

import { asLanguage, type Language, LANGUAGE_CODES } from "../diary/settings";
import { LANGUAGES } from "../i18n/languages";

import { ActionRow } from "./ActionRow";
import { Choices } from "./Choices";
import { Sheet } from "./sheet/Sheet";
import { openSheet, useCloseSheet } from "./sheet/sheets";

const FOLLOW = "follow";

type Props = {
  title: string;
  /** What null means. */
  following: string;
  value: Language | null;
  /** Gives whether it was saved. */
  onChoose: (language: Language | null) => boolean;
};

/** Shows a choice of language, and opens the list of them. */
export function LanguageRow(props: Props) {
  const { title, following, value } = props;
  return (
    <ActionRow
      title={title}
      hint={value ? LANGUAGES[value].name : following}
      icon={Languages}
      hue="dusk"
      onPress={() => openSheet(<LanguageSheet {...props} />)}
    />
  );
}

function LanguageSheet({ title, following, value, onChoose }: Props) {
  const close = useCloseSheet();
  const languages = LANGUAGE_CODES.map((code) => ({ value: code, text: LANGUAGES[code].name }));

  function choose(choice: string) {
    if (onChoose(asLanguage(choice))) close();
  }

  return (
    <Sheet title={title}>
      <Choices<string>
        inColumns
        label={title}
        options={[...languages, { value: FOLLOW, text: following }]}
        value={value ?? FOLLOW}
        onSelect={choose}
      />
    </Sheet>
  );
}

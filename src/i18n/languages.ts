import type { Locale as DateNames } from "date-fns";
import { enUS } from "date-fns/locale/en-US";

import type { Language } from "../diary/settings";

import type en from "./locales/en.json";

export type Texts = typeof en;

type About = {
  /** In the language itself. */
  name: string;
  /** As the phones' own settings know it. */
  tag: string;
  /** `require` runs a module only when it is called, so a language not in use costs no time. */
  load(): [Texts, DateNames];
};

/** By the code that a phone's language tag starts with. */
export const LANGUAGES: Record<Language, About> = {
  en: {
    name: "English",
    tag: "en",
    load: () => [require("./locales/en.json"), enUS],
  },
  es: {
    name: "Español",
    tag: "es",
    load: () => [require("./locales/es.json"), require("date-fns/locale/es").es],
  },
  pt: {
    name: "Português",
    tag: "pt",
    load: () => [require("./locales/pt.json"), require("date-fns/locale/pt-BR").ptBR],
  },
  fr: {
    name: "Français",
    tag: "fr",
    load: () => [require("./locales/fr.json"), require("date-fns/locale/fr").fr],
  },
  de: {
    name: "Deutsch",
    tag: "de",
    load: () => [require("./locales/de.json"), require("date-fns/locale/de").de],
  },
  it: {
    name: "Italiano",
    tag: "it",
    load: () => [require("./locales/it.json"), require("date-fns/locale/it").it],
  },
  nl: {
    name: "Nederlands",
    tag: "nl",
    load: () => [require("./locales/nl.json"), require("date-fns/locale/nl").nl],
  },
  pl: {
    name: "Polski",
    tag: "pl",
    load: () => [require("./locales/pl.json"), require("date-fns/locale/pl").pl],
  },
  tr: {
    name: "Türkçe",
    tag: "tr",
    load: () => [require("./locales/tr.json"), require("date-fns/locale/tr").tr],
  },
  ja: {
    name: "日本語",
    tag: "ja",
    load: () => [require("./locales/ja.json"), require("date-fns/locale/ja").ja],
  },
  ko: {
    name: "한국어",
    tag: "ko",
    load: () => [require("./locales/ko.json"), require("date-fns/locale/ko").ko],
  },
  zh: {
    name: "简体中文",
    tag: "zh-Hans",
    load: () => [require("./locales/zh.json"), require("date-fns/locale/zh-CN").zhCN],
  },
};

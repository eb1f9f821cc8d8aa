import { randomUUID } from "expo-crypto";
import { impactAsync, performAndroidHapticsAsync } from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";

import { inMachineZone } from "../../../test/zones";
import { phoneServices as phone } from "../phoneServices";

jest.mock("expo-crypto", () => ({ randomUUID: jest.fn() }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock("expo-localization");
jest.mock("expo-sqlite", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("react-native-view-shot", () => ({}));

test.each([
  ["Asia/Tokyo", 540],
  ["America/New_York", -240],
  ["UTC", 0],
])("the offset of %s in June is %i", (zone, offset) => {
  expect(inMachineZone(zone, () => phone.clock.zone(Date.parse("2025-06-01T12:00Z")))).toBe(offset);
});

test("the offset is fresh after a flight, on an engine that caches 32 years of the old zone", () => {
  const yearsAsked = new Set();
  const engine = jest.spyOn(Date.prototype, "getTimezoneOffset").mockImplementation(function () {
    yearsAsked.add(this.getUTCFullYear());
    return yearsAsked.size > 32 ? -540 : 240;
  });

  const offset = phone.clock.zone(phone.clock.now());
  engine.mockRestore();

  expect(offset).toBe(540);
});

test("the clock style is read from the phone each time", () => {
  getCalendars
    .mockReturnValueOnce([{ uses24hourClock: true }])
    .mockReturnValueOnce([{ uses24hourClock: false }]);

  expect([phone.clock.style(), phone.clock.style()]).toEqual([24, 12]);
});

test("the languages are the phone's in order, and the region is that of the first", () => {
  getLocales.mockReturnValue([
    { languageTag: "en-CA", regionCode: "CA" },
    { languageTag: "fr-FR", regionCode: "FR" },
  ]);

  expect(phone.phoneLocale()).toEqual({ languages: ["en-CA", "fr-FR"], region: "CA" });
});

test("an id is a random UUID from expo-crypto", () => {
  randomUUID.mockReturnValue("a-uuid");

  expect(phone.newId()).toBe("a-uuid");
});

test("the haptic is a light impact on iOS, and on Android one that needs no permission", () => {
  phone.hapticTap();

  expect({
    impact: impactAsync.mock.calls.flat(),
    view: performAndroidHapticsAsync.mock.calls.flat(),
  }).toEqual(
    Platform.select({
      ios: { impact: ["light"], view: [] },
      android: { impact: [], view: ["virtual-key"] },
    }),
  );
});

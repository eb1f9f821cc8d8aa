import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { PixelRatio, Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { phoneServices as phone } from "../phoneServices";

// expo-file-system brings its own in-memory file system to jest.
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-print");
jest.mock("expo-sqlite", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

beforeEach(() => jest.useFakeTimers());

describe("a capture", () => {
  const view = {};
  let temporary;

  function capture() {
    const outcome = phone.capturePng("summary.png", view, { width: 1170, height: 2532 });
    jest.advanceTimersByTime(100);
    return outcome;
  }

  beforeEach(() => {
    const file = new File(Paths.cache, "random.png");
    file.write("pixels");
    temporary = Platform.OS === "ios" ? file.uri.replace("file://", "") : file.uri;
    captureRef.mockReset().mockResolvedValue(temporary);
  });

  test("asks iOS for points and Android for pixels", async () => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(2);

    await capture();

    const size = Platform.select({
      ios: { width: 585, height: 1266 },
      android: { width: 1170, height: 2532 },
    });
    expect(captureRef).toHaveBeenCalledWith(view, { format: "png", result: "tmpfile", ...size });
  });

  test("is copied into the cache, and the original released", async () => {
    const { uri } = await capture();

    expect(await new File(uri).text()).toBe("pixels");
    expect(releaseCapture).toHaveBeenCalledWith(temporary);
  });

  test("that fails is tried a second way on iOS only", async () => {
    captureRef.mockRejectedValue(new Error("cannot be captured"));

    await expect(capture()).rejects.toThrow("cannot be captured");

    const attempts = captureRef.mock.calls.map(([, options]) =>
      Boolean(options.useRenderInContext),
    );
    expect(attempts).toEqual(Platform.select({ ios: [false, true], android: [false] }));
  });

  test("that never answers ends in an error", async () => {
    captureRef.mockReturnValue(new Promise(() => {}));

    const outcome = capture();
    jest.advanceTimersByTime(15_000);

    await expect(outcome).rejects.toThrow("timed out");
  });
});

describe("a PDF", () => {
  const print = () => phone.printPdf("diary.pdf", "<p>", { width: 595, height: 842 });

  beforeEach(() =>
    printToFileAsync.mockResolvedValue({ uri: "file:///unreadable.pdf", base64: btoa("%PDF") }),
  );

  test("is printed at the page's size, whatever the phone's text size", async () => {
    await print();

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: "<p>",
      width: 595,
      height: 842,
      base64: true,
      textZoom: 100,
    });
  });

  test("that is never printed ends in an error", async () => {
    printToFileAsync.mockReturnValue(new Promise(() => {}));

    const outcome = print();
    jest.advanceTimersByTime(90_000);

    await expect(outcome).rejects.toThrow("timed out");
  });

  test("is written from its content, not copied from the printer's file", async () => {
    const { uri } = await print();

    expect(await new File(uri).text()).toBe("%PDF");
  });
});

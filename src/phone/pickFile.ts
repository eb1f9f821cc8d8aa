import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import type { PickedFile } from "../services/services";

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    // Android greys out a file whose provider has given it another type.
    type: "*/*",
    // iOS already hands over a copy. Copying that again would leave the first one behind.
    copyToCacheDirectory: Platform.OS === "android",
  });
  if (!assets?.[0]) return null;

  const copy = new File(assets[0].uri);
  return {
    sizeBytes: copy.size,
    read: () => copy.bytes(),
    discard() {
      if (copy.exists) copy.delete();
    },
  };
}

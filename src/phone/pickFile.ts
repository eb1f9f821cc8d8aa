import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { PickedFile } from "../services/services";

export async function pickFile(): Promise<PickedFile | null> {
  // Any type, because Android greys out a file whose provider has labelled it differently.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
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

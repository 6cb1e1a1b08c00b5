import { File } from "expo-file-system";

import type { OpenUploadFile } from "./types";

export const openNativeUploadFile: OpenUploadFile = async (uri) => {
  const { name, type, size } = new File(uri);
  // React Native's FormData streams a file from `{uri, name, type}`, which the DOM's type for it does not allow.
  return { formPart: { uri, name, type } as unknown as Blob, sizeBytes: size };
};

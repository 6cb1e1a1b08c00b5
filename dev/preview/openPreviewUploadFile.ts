import type { OpenUploadFile } from "@/services/uploadFile/types";

export const openPreviewUploadFile: OpenUploadFile = async (uri) => {
  const blob = await (await fetch(uri)).blob();
  return { formPart: blob, sizeBytes: blob.size };
};

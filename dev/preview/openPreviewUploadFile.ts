// SCAFFOLD
import type { OpenUploadFile } from "@/services/uploadFile/types";

export const openPreviewUploadFile: OpenUploadFile = () => Promise.reject(new Error("SCAFFOLD"));

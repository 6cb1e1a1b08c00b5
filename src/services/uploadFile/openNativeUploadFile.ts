// SCAFFOLD
import type { OpenUploadFile } from "./types";

export const openNativeUploadFile: OpenUploadFile = () => Promise.reject(new Error("SCAFFOLD"));

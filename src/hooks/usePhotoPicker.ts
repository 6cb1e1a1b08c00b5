import { useQuery, useQueryClient } from "@tanstack/react-query";
import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { ApiError } from "@/api/errors";
import { MAX_IMAGE_BYTES } from "@/constants/limits";
import { useServices } from "@/contexts/ServicesContext";
import { encodePhoto } from "@/services/uploadFile/encodePhoto";
import { showToast } from "@/stores/toastStore";

const CAMERA_DENIED_KEY = ["device", "isCameraDenied"];

export type PhotoSource = "camera" | "gallery";

export interface PickedPhoto {
  uri: string;
  /** The value for `FormData.append`. */
  formPart: Blob;
}

interface PhotoPicker {
  /** When true, offer the gallery only. */
  isCameraDenied: boolean;
  /** Resolves to null when the user cancels or denies the camera. Rejects an unusable file with an `ApiError`. */
  pickPhoto: (source: PhotoSource) => Promise<PickedPhoto | null>;
}

async function checkCameraDenied(): Promise<boolean> {
  const { granted, canAskAgain } = await getCameraPermissionsAsync();
  return !granted && !canAskAgain;
}

export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation();
  const { openUploadFile } = useServices();
  const queryClient = useQueryClient();
  // Always stale, so that it is read again when the user returns from the system settings.
  const { data: isCameraDenied = false } = useQuery({
    queryKey: CAMERA_DENIED_KEY,
    queryFn: checkCameraDenied,
    staleTime: 0,
    networkMode: "always",
  });

  async function requestCamera(): Promise<boolean> {
    const { granted } = await requestCameraPermissionsAsync();
    queryClient.setQueryData(CAMERA_DENIED_KEY, !granted);
    if (!granted) {
      const action = { label: t("common.openSettings"), onPress: () => void Linking.openSettings() };
      showToast({ tone: "info", message: t("form.photo.cameraDenied"), action });
    }
    return granted;
  }

  async function pickPhoto(source: PhotoSource): Promise<PickedPhoto | null> {
    // The system's gallery picker needs no permission.
    if (source === "camera" && !(await requestCamera())) return null;
    const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: ["images"] })).assets?.[0];
    if (!asset) return null;

    const uri = await encodePhoto(asset).catch(() => Promise.reject(new ApiError("image_unsupported")));
    const { formPart, sizeBytes } = await openUploadFile(uri);
    if (sizeBytes > MAX_IMAGE_BYTES) throw new ApiError("image_too_large");
    return { uri, formPart };
  }

  return { isCameraDenied, pickPhoto };
}

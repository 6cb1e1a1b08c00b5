import { useEffect, useRef, useState } from "react";

import { uploadMedia } from "@/api/media";
import type { PickedPhoto } from "@/hooks/usePhotoPicker";

import { useFormStatus } from "./formContexts";

interface PhotoUploadState {
  /** The last photo picked in this form. Null together with `error` when the file was refused before upload. */
  photo: PickedPhoto | null;
  /** A fraction from 0 to 1 while uploading. */
  progress: number | null;
  error: unknown;
}

interface PhotoUpload extends PhotoUploadState {
  /** Takes a promise, so that a submit also waits while the photo is being re-encoded. */
  startUpload: (pendingPhoto: Promise<PickedPhoto | null>) => void;
  /** Ignores the result of the upload in progress, or clears a failed one. */
  discardUpload: () => void;
}

const IDLE_STATE: PhotoUploadState = { photo: null, progress: null, error: null };

/** A failed upload blocks the form's submit until it is retried or discarded. */
export function usePhotoUpload(onUploaded: (key: string) => void): PhotoUpload {
  const { trackUpload } = useFormStatus();
  const [state, setState] = useState(IDLE_STATE);
  const latestAttemptRef = useRef(0);

  // An upload that outlives its field must neither set the photo nor let a waiting submit continue.
  useEffect(
    () => () => {
      latestAttemptRef.current += 1;
      trackUpload(null);
    },
    [trackUpload],
  );

  async function uploadPhoto(pendingPhoto: Promise<PickedPhoto | null>): Promise<boolean> {
    const attempt = ++latestAttemptRef.current;
    const isLatest = (): boolean => latestAttemptRef.current === attempt;
    let photo: PickedPhoto | null = null;
    try {
      photo = await pendingPhoto;
      if (!isLatest()) return false;
      if (photo) {
        setState({ photo, progress: 0, error: null });
        const { key } = await uploadMedia(photo.formPart, (progress) => {
          // axios throttles progress events, so the last one can follow the response.
          if (isLatest()) setState((current) => (current.progress === null ? current : { ...current, progress }));
        });
        if (!isLatest()) return false;
        onUploaded(key);
        setState({ ...IDLE_STATE, photo });
      }
      trackUpload(null);
      return true;
    } catch (error) {
      if (!isLatest()) return false;
      setState({ photo, progress: null, error });
      if (!photo) trackUpload(null);
      return false;
    }
  }

  function discardUpload(): void {
    latestAttemptRef.current += 1;
    setState(IDLE_STATE);
    trackUpload(null);
  }

  return { ...state, startUpload: (pendingPhoto) => trackUpload(uploadPhoto(pendingPhoto)), discardUpload };
}

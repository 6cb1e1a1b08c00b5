/** Opens the local file at `uri` as a part of a multipart request. */
export type OpenUploadFile = (uri: string) => Promise<{ formPart: Blob; sizeBytes: number }>;

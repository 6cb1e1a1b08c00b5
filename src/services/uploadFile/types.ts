// SCAFFOLD
export type OpenUploadFile = (uri: string) => Promise<{ formPart: Blob; sizeBytes: number }>;

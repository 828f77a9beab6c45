/** React Native's FormData takes a file by its address, where its types say Blob. */
export async function filePart(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}

/** In a browser the picture is downloaded. */
export async function sharePicture(fileName: string, base64: string): Promise<void> {
  const link = document.createElement("a");
  link.href = `data:image/png;base64,${base64}`;
  link.download = fileName;
  link.click();
}

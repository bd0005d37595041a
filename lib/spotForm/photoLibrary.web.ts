import type { ImagePickerAsset } from "expo-image-picker";

/** A file that is no picture has no size, and fails by itself when it is shrunk. */
async function toAsset(file: File): Promise<ImagePickerAsset> {
  const picture = new Image();
  picture.src = URL.createObjectURL(file);
  await new Promise((settle) => (picture.onload = picture.onerror = settle));
  const { src: uri, width, height } = picture;
  return { uri, width, height, fileName: file.name, mimeType: file.type };
}

/** In a browser, expo-image-picker drops every file if one of them is no picture. */
export async function pickFromLibrary(room: number): Promise<ImagePickerAsset[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", accept: "image/*", multiple: room > 1, hidden: true });
  // Safari tells only an input that is on the page what was chosen.
  document.body.append(input);
  await new Promise((settle) => {
    input.onchange = input.oncancel = settle;
    input.click();
  });
  input.remove();
  return Promise.all(Array.from(input.files ?? [], toAsset));
}

import { setStringAsync } from "expo-clipboard";

/** Most desktop browsers have no share sheet. */
export async function shareText(message: string): Promise<"offered" | "copied"> {
  if (!(await setStringAsync(message))) throw new Error("The clipboard refused the text");
  return "copied";
}

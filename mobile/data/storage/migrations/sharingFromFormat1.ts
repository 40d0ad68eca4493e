import { sharingSchema } from "../../sharing/schema";
import type { Change, Disk } from "../disk";

export async function sharingFromFormat1(disk: Disk): Promise<Change[]> {
  const sharing = await disk.readOne("sharing", sharingSchema.parse);
  return sharing ? [["sharing", JSON.stringify(sharing)]] : [];
}

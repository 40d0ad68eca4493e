import { removeFromDraft } from "../storage/linkedRecords";
import { transactAndSweep } from "../sweep";

export function removePlayer(id: string): Promise<void> {
  return transactAndSweep((draft) => removeFromDraft(draft, id));
}

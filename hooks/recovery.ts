import { farm } from "@/lib/db/farm";
import { prepareToReopen, setFileAside } from "@/lib/db/farm-file";
import { faultOf } from "@/lib/db/faults";
import { refreshAlerts } from "./alerts";
import { queryClient } from "./query-client";
import { resetScreenState, useScreenState } from "./screen-state";

function readAfresh(): void {
  void queryClient.resetQueries();
  void refreshAlerts();
}

export function tryAgain(error: unknown): void {
  if (faultOf(error) === "locked") prepareToReopen();
  useScreenState.setState({ damage: null });
  readAfresh();
}

export async function setAsideAndStartAgain(): Promise<void> {
  await farm.close(() => setFileAside(new Date()));
  resetScreenState();
  readAfresh();
}

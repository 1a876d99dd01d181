import { useEffect } from "react";
import { rescheduleAll } from "@/lib/alerts/reschedule";
import { scheduler } from "@/lib/alerts/scheduler";
import { farm } from "@/lib/db/farm";
import { useOnForeground } from "./clock";
import { useScreenState } from "./screen-state";

/** Never fails: the reminders are saved by now, and the banner tells of any trouble with their alerts. */
export async function refreshAlerts(askPermission = false): Promise<void> {
  const state = await rescheduleAll(farm, scheduler, { clock: () => new Date(), askPermission }).catch(
    () => "off",
  );
  useScreenState.setState({ alertsOff: state === "off" });
}

const refreshQuietly = (): void => void refreshAlerts();

export function useScheduledAlerts(): void {
  useEffect(refreshQuietly, []);
  useOnForeground(refreshQuietly);
}

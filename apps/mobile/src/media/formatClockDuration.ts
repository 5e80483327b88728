import { Duration } from "luxon";

/** "1:05" */
export function formatClockDuration(seconds: number): string {
  return Duration.fromObject({ seconds }, { locale: "en-US" }).toFormat("m:ss");
}

import type { time as english } from "../en/time";

export const time: typeof english = {
  date: "{{day}} {{month}}",
  dateTime: "{{day}} ម៉ោង {{time}}",
  dateWithYear: "{{day}} {{month}} {{year}}",
  hours: "{{hours}} ម៉ោង",
  hoursAndMinutes: "{{hours}} ម៉ោង {{minutes}} នាទី",
  minutes: "{{minutes}} នាទី",
  months: [
    "មករា",
    "កុម្ភៈ",
    "មីនា",
    "មេសា",
    "ឧសភា",
    "មិថុនា",
    "កក្កដា",
    "សីហា",
    "កញ្ញា",
    "តុលា",
    "វិច្ឆិកា",
    "ធ្នូ",
  ],
  today: "ថ្ងៃនេះ",
  yesterday: "ម្សិលមិញ",
};

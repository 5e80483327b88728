export const time = {
  date: "{{day}} {{month}}",
  dateTime: "{{day}}, {{time}}",
  dateWithYear: "{{day}} {{month}} {{year}}",
  hours: "{{hours}} h",
  hoursAndMinutes: "{{hours}} h {{minutes}} min",
  minutes: "{{minutes}} min",
  months: ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"],
  today: "Today",
  yesterday: "Yesterday",
};

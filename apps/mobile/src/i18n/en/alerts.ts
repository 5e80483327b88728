export const alerts = {
  batching: "Messages that arrive together come as one alert.",
  botBlocked: "Telegram refused the last alert. Unblock your bot there, then pair again.",
  botError: "This bot is no longer connected. Relink it, or unpair to use another bot.",
  botStepHint:
    "Alerts come from your own bot, even if you sell only on Messenger. It's free and takes two minutes.",
  headline: "Never miss a customer",
  introduction:
    "When a customer writes while Mouy is closed, you get a Telegram message that opens the chat.",
  linkBot: "Create a bot",
  on: "On",
  openChannels: "Open Channels",
  pair: "Pair in Telegram",
  pairStep: "Pair your own Telegram account",
  pairStepHint: "Telegram opens on your bot. Tap Start, then come back.",
  sender: "Alerts from @{{username}}",
  stopped: "Stopped",
  unpair: "Unpair",
  unpairMessage: "You won't hear about new messages while Mouy is closed.",
  unpairTitle: "Stop alerts to {{name}}?",
  waiting: "Tap Start in Telegram within 10 minutes.",
  errors: {
    telegram_bot_required: "Link a Telegram bot first.",
  },
};

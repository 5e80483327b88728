export const payments = {
  title: "Payments",
  codes: {
    accounts: { KHR: "Riel account", USD: "Dollar account" },
    add: "Add QR screenshot",
    introduction:
      "Add a screenshot of the KHQR in your bank app. Each order then gets a QR with its exact amount.",
    merchantNotice: "This is a merchant QR, so customers type the amount themselves.",
    notAdded: "No QR yet",
    paymentNotice: "Mouy can't see payments. Check your bank app before you mark an order paid.",
    remove: "Remove QR: {{account}}",
    removeMessage: "QR codes that you have already sent still work.",
    removeTitle: "Remove this QR?",
    title: "KHQR",
  },
  payee: {
    account: "Account",
    bank: "Bank",
    confirm: "Yes, save this QR",
    message: "Your customers' money will go to this account.",
    name: "Name",
    replacementNotice: "This replaces your saved QR for account {{accountNumber}}.",
    title: "Is this your account?",
  },
  rate: {
    hint: "Totals and drafts show both currencies. Past orders keep their own rate.",
    invalid: "Enter a rate from 1,000 to 10,000, such as 4100.",
    label: "Riel per dollar",
    notSet: "Set a rate",
    remove: "Remove rate",
    subtitle: "Shows prices in dollars and riel",
    title: "Exchange rate",
    value: "$1 = {{amount}}",
  },
  caption: {
    withAmount: "Scan to pay {{amount}} to {{payeeName}}. Valid until {{date}}, {{time}}.",
    withoutAmount: "Scan and enter {{amount}} to pay {{payeeName}}.",
  },
  errors: {
    exchange_rate_missing:
      "This order has no exchange rate. Add a QR in your shop's currency under Payments.",
    khqr_code_missing: "Add your bank's QR under Payments in Settings first.",
    khqr_not_static: "This QR has a fixed amount. Take a screenshot of your QR without an amount.",
    order_not_payable: "A QR can't be made for this total.",
    qr_not_found:
      "There's no QR code in this photo. Choose a screenshot that shows the whole code.",
    qr_not_khqr:
      "This QR code isn't a KHQR. Use the one that your bank app shows to receive money.",
  },
};

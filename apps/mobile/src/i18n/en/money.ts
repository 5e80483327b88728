export const money = {
  ambiguous: "Is that thousands or cents? Type it like 1250 or 1.25.",
  belowMinimumRiel: "The smallest amount is 100៛. Enter riel, not dollars.",
  empty: "Enter an amount.",
  fractionalRiel: "Riel has no decimals. Type it like 44000.",
  invalid: {
    KHR: "That isn't an amount. Type it like 44000.",
    USD: "That isn't an amount. Type it like 12.50.",
  },
  negative: "The amount can't be below zero.",
  notNumber: "Use digits only.",
  notWholeNumber: "Enter a whole number.",
  numberRequired: "Enter a number.",
  tooLarge: "Enter {{max}} or less.",
  tooManyDecimals: "Use at most {{decimalPlaces}} decimals.",
  tooPrecise: "Dollars have two decimals at most, like 12.50.",
  tooSmall: "Enter {{min}} or more.",
  wrongCurrency: {
    KHR: "Your shop sells in riel. Enter the amount in riel, not dollars.",
    USD: "Your shop sells in dollars. Enter the amount in dollars, not riel.",
  },
};

import { ListPanel } from "../design";
import { CURRENCIES } from "../money";
import { QueryFallback } from "../state";
import { KhqrCodeRow } from "./KhqrCodeRow";
import { useKhqrCodes } from "./khqrCodes";

export function KhqrCodeList() {
  const codes = useKhqrCodes();
  if (codes.data === undefined) {
    return <QueryFallback query={codes} />;
  }
  return (
    <ListPanel>
      {CURRENCIES.map((currency) => (
        <KhqrCodeRow
          code={codes.data.find((code) => code.currency === currency)}
          currency={currency}
          key={currency}
        />
      ))}
    </ListPanel>
  );
}

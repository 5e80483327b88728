import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";

import { ListRow, Text } from "../design";
import { useOpenUrl } from "../state";
import { findDiallableNumber, formatPhone } from "./phone";

// The server writes a customer's map pin into the address as such a link.
const MAP_LINK = /https:\/\/maps\.(google\.com|app\.goo\.gl)\/[!-~]+/;

/** Returns the props that make a row open `url`, or none without a URL. */
function useLinkProps(url: string | undefined, label: string) {
  const openUrl = useOpenUrl();
  if (url === undefined) {
    return {};
  }
  return {
    onPress: () => openUrl(url),
    trailing: (
      <Text color="accent" variant="label">
        {label}
      </Text>
    ),
  };
}

interface PhoneRowProps {
  phone: string;
}

export function PhoneRow({ phone }: PhoneRowProps) {
  const { t } = useTranslation();
  const number = findDiallableNumber(phone);
  const linkProps = useLinkProps(number && `tel:${number}`, t("delivery.call"));
  return <ListRow icon={Phone} title={formatPhone(phone)} {...linkProps} />;
}

interface AddressRowProps {
  address: string;
}

export function AddressRow({ address }: AddressRowProps) {
  const { t } = useTranslation();
  const linkProps = useLinkProps(MAP_LINK.exec(address)?.[0], t("delivery.openMap"));
  const title = address.replace(MAP_LINK, "").trim() || t("delivery.mapPin");
  return <ListRow icon={MapPin} numberOfLines={0} title={title} {...linkProps} />;
}

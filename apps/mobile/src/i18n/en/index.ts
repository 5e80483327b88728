import { account } from "./account";
import { alerts } from "./alerts";
import { auth } from "./auth";
import { channels } from "./channels";
import { chat } from "./chat";
import { common } from "./common";
import { customers } from "./customers";
import { dashboard } from "./dashboard";
import { delivery } from "./delivery";
import { drafts } from "./drafts";
import { inbox } from "./inbox";
import { media } from "./media";
import { money } from "./money";
import { navigation } from "./navigation";
import { orders } from "./orders";
import { payments } from "./payments";
import { products } from "./products";
import { savedReplies } from "./savedReplies";
import { search } from "./search";
import { settings } from "./settings";
import { sync } from "./sync";
import { time } from "./time";

export const en = {
  account,
  alerts,
  auth,
  channels,
  chat,
  common,
  customers,
  dashboard,
  delivery,
  drafts,
  inbox,
  media,
  money,
  navigation,
  orders,
  payments,
  products,
  savedReplies,
  search,
  settings,
  sync,
  time,
};

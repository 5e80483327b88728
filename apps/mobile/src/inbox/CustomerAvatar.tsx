import { StyleSheet, View } from "react-native";

import { ChannelIcon } from "../channels";
import { Avatar, createThemedStyles, radii } from "../design";
import type { ConversationResponse } from "../protocol";

interface CustomerAvatarProps {
  conversation: ConversationResponse;
}

export function CustomerAvatar({ conversation: { channelType, customer } }: CustomerAvatarProps) {
  const styles = useStyles();
  return (
    <View>
      <Avatar name={customer.name} uri={customer.avatarUrl} />
      <View style={styles.channel}>
        <ChannelIcon size={18} type={channelType} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    channel: {
      backgroundColor: colors.background,
      borderRadius: radii.pill,
      bottom: -3,
      padding: 2,
      position: "absolute",
      right: -3,
    },
  }),
);

import { View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "~/components/Icon";
import { Text } from "~/components/Text";
import { Touchable } from "~/components/Touchable";
import { defineStyles } from "~/theme/defineStyles";
import { phoneStore } from "../phoneStore";

const MAX_URL_COUNT = 3;

const URL_HANDLERS = [
  { prefix: "tel:", icon: "phone", title: "Dialer" },
  {
    prefix: "sms:?body=",
    icon: "message-text",
    title: "SMS composer",
    decode: decodeURIComponent,
  },
  { prefix: "app-settings:", icon: "cog", title: "System settings" },
  { prefix: "", icon: "open-in-new", title: "Link" },
];

function OutputRow({ icon, title, body, onPress }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress}>
      <Icon name={icon} size={18} color="link" />
      <View style={styles.labels}>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{body}</Text>
      </View>
    </Container>
  );
}

/** Newest first. Pressing one opens it as a tap on a phone would. */
export function NotificationList() {
  const notifications = useStore(phoneStore, (state) => state.notifications);
  if (notifications.length === 0)
    return <Text variant="caption">None shown.</Text>;
  return [...notifications]
    .reverse()
    .map((notification) => (
      <OutputRow
        key={notification.id}
        icon="bell"
        title={notification.title}
        body={notification.body}
        onPress={() =>
          phoneStore.setState({ tappedNotification: notification })
        }
      />
    ));
}

export function OpenedUrlList() {
  const urls = useStore(phoneStore, (state) => state.openedUrls);
  if (urls.length === 0)
    return <Text variant="caption">Calls, SMS and links appear here.</Text>;
  return urls
    .slice(-MAX_URL_COUNT)
    .reverse()
    .map((url, index) => {
      const {
        prefix,
        icon,
        title,
        decode = String,
      } = URL_HANDLERS.find((handler) => url.startsWith(handler.prefix));
      return (
        <OutputRow
          key={index}
          icon={icon}
          title={title}
          body={decode(url.slice(prefix.length))}
        />
      );
    });
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    gap: 8,
    padding: 8,
    borderRadius: 8,
    backgroundColor: colors.page,
  },
  labels: { flex: 1 },
}));

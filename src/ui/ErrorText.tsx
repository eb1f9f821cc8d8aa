import { useAnnouncement } from "./announce";
import { Text } from "./Text";

export function ErrorText({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="label" color="danger" centered>
      {message}
    </Text>
  );
}

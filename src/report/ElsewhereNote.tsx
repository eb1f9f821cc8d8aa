import { StyleSheet } from "react-native";

import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { space } from "../ui/tokens";

type Props = { message: string; action: string; onPress: () => void };

/** Says where the entries are when the range misses them, and goes there in one tap. */
export function ElsewhereNote({ message, action, onPress }: Props) {
  return (
    <Card style={styles.card}>
      <Text centered>{message}</Text>
      <Button label={action} variant="accent" onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
});

import { Pressable, StyleSheet } from "react-native";

/** The base of every control: it has a role, and shows its pressed and disabled states. */
export function AppPressable({ role = "button", disabled, onPress, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});

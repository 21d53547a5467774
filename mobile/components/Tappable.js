import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It dims while pressed and when disabled. */
export function Tappable({ style, disabled, role = 'button', ...rest }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});

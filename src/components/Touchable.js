import { Pressable } from 'react-native';

/** The base of every control: a role, a pressed state and a disabled state. */
export function Touchable({ role = 'button', label, isDisabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, isDisabled && { opacity: 0.45 }]}
      {...props}
    />
  );
}

import { Text } from "./Text";

interface FieldErrorProps {
  message: string | undefined;
}

/** Renders nothing without a message. */
export function FieldError({ message }: FieldErrorProps) {
  return message ? (
    <Text aria-live="polite" color="danger" role="alert" variant="caption">
      {message}
    </Text>
  ) : null;
}
